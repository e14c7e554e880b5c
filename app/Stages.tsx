import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Faces } from '@/components/ui/Faces';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useHasWaited } from '@/hooks/useHasWaited';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { LaunchDashboard } from './LaunchDashboard';

type Later = typeof import('./WholeApp');

function useLaterCode(isFirstScreenUp: boolean): Later | undefined {
  const store = useAppStore();
  const [later, setLater] = useState<Later>();
  const [isDue, setIsDue] = useState(isFirstScreenUp);
  useAfterFrame(() => setIsDue(true), isFirstScreenUp);
  // On the web this is a download, which a reconnect or a tap tries again.
  const attempt = useAppSelector(({ activity }) => !later && isDue && `${activity.wakeUps} ${activity.pendingLink}`);
  useEffect(() => {
    if (!attempt) return;
    import('./WholeApp').then((code) => {
      store.addSlices(code.laterSlices);
      setLater(code);
    }, console.warn);
  }, [attempt, store]);
  return later;
}

/** The dashboard is drawn first, so it waits for no other code. The whole app then mounts on top of it. */
export function Stages(): ReactElement {
  const isFirstScreenUp = useAppSelector((state) => state.activity.isFirstScreenUp);
  const later = useLaterCode(isFirstScreenUp);
  const [isCovered, setIsCovered] = useState(false);
  const hasTimeToSpare = useHasWaited() || isFirstScreenUp;
  // A launch by link goes straight to the whole app.
  const [startsOnDashboard] = useState(!isFirstScreenUp);

  return (
    <Faces isDue={hasTimeToSpare}>
      <View className="flex-1 bg-page">
        {startsOnDashboard && <LaunchDashboard hasTabs={hasTimeToSpare} isCovered={isCovered} />}
        {later && <later.WholeApp onReady={() => setIsCovered(true)} />}
      </View>
    </Faces>
  );
}
