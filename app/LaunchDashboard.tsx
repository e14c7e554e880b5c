import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dashboard } from '@/components/dashboard/Dashboard';
import { links } from '@/constants/links';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useOpenLink } from '@/hooks/useOpenLink';
import { TabBar } from './navigation/TabBar';
import { scrollHandover } from './scrollHandover';

/** The dashboard with no navigator around it. A tap leaves its link for the whole app to take. */
export function LaunchDashboard({ hasTabs, isCovered }: { hasTabs: boolean; isCovered: boolean }): ReactElement | null {
  const openLink = useOpenLink();
  const [isGone, setIsGone] = useState(false);
  // Native screens can attach a frame after they mount.
  useAfterFrame(() => setIsGone(true), isCovered);
  if (isGone) return null;

  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <Dashboard scrollTies={scrollHandover.from} />
      {hasTabs && <TabBar selected="dashboard" onPress={(tab) => openLink(links[tab])} />}
    </View>
  );
}
