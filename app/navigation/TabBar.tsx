import type { ReactElement } from 'react';
import { View } from 'react-native';
import { topicLook } from '@/components/topicLook';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { alertTexts } from '@/constants/texts/alerts';
import { commonTexts } from '@/constants/texts/common';
import { shortCount } from '@/constants/texts/numbers';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { TAB_BAR_HEIGHT, useTabBarLift } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { spoken } from '@/lib/rules/phrases';
import { selectCount } from '@/store/dashboard/selectors';
import { tabs, type Tab } from './routes';

const icons: Record<Tab, IconName> = {
  dashboard: 'home',
  events: topicLook.events.icon,
  alerts: topicLook.alerts.icon,
  news: topicLook.news.icon,
  more: 'menu',
};

function TabButton({ tab, isSelected, onPress }: { tab: Tab; isSelected: boolean; onPress: () => void }): ReactElement {
  const count = useAppSelector((state) => (tab === 'alerts' && selectCount(state, tab)) || 0);
  const colour = isSelected ? 'brand' : 'ink';
  const name = commonTexts.tabs[tab];
  return (
    <Touch
      role="tab"
      aria-selected={isSelected}
      label={spoken(name, count > 0 && alertTexts.currentCount(count))}
      // Five labels cannot grow much; as in the system's own bar, a long press enlarges one.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      className={`tab-button ${isSelected ? 'bg-brand-wash' : 'bg-card'}`}
    >
      <Icon name={icons[tab]} size="large" colour={colour} />
      <Text size="tab" colour={colour} strong={isSelected} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
      {count > 0 && (
        <Text
          size="tab"
          colour="onSolid"
          strong
          allowFontScaling={false}
          className="absolute left-1/2 top-0.5 ml-1 min-w-[18px] overflow-hidden rounded-tile bg-critical px-1 py-0.5 text-center"
        >
          {shortCount(count)}
        </Text>
      )}
    </Touch>
  );
}

export function TabBar({ selected, onPress }: { selected?: Tab; onPress: (tab: Tab) => void }): ReactElement | null {
  const bottom = useTabBarLift();
  if (useIsKeyboardOpen()) return null;

  return (
    <View role="navigation" className="absolute w-full max-w-page self-center px-3" style={{ bottom }}>
      <View
        role="tablist"
        className="flex-row rounded-bar border border-line bg-card p-1.5"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: '0 6px 16px rgba(0, 0, 0, 0.12)' }}
      >
        {tabs.map((tab) => (
          <TabButton key={tab} tab={tab} isSelected={tab === selected} onPress={() => onPress(tab)} />
        ))}
      </View>
    </View>
  );
}
