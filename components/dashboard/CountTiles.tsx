import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { shortCount } from '@/constants/texts/numbers';
import { useAppSelector } from '@/hooks/useStore';
import { useTextScale } from '@/lib/device/textScale';
import { isRecent } from '@/lib/rules/freshness';
import { topics, type Topic } from '@/lib/rules/topics';
import { selectNow } from '@/store/core/clock';
import { selectCount, selectDashboardFreshness } from '@/store/dashboard/selectors';
import type { RootState } from '@/store/types';
import { topicLook } from '../topicLook';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import type { Tone } from '../ui/tones';
import { Touch } from '../ui/Touch';

// The narrowest screen, at normal text size, on which "Upcoming" fits a quarter of the row.
const ROOM_FOR_FOUR = 360;

const outline = (isCompact: boolean): string =>
  `count-tile ${isCompact ? 'min-h-[88px] basis-0 pl-2.5 pr-0.5' : 'min-h-[72px] basis-2/5 px-2.5'}`;

function selectTile(state: RootState, topic: Topic): { count: number | null; fill: Tone } {
  const count = selectCount(state, topic);
  if (topic !== 'alerts' || count) return { count, fill: topicLook[topic].fill };
  // Green says that all is well now, which an old count cannot.
  return { count, fill: count === 0 && isRecent(selectDashboardFreshness(state), selectNow(state)) ? 'good' : 'muted' };
}

function CountTile({ topic, isCompact }: { topic: Topic; isCompact: boolean }): ReactElement {
  const { count, fill } = useAppSelector((state) => selectTile(state, topic), shallowEqual);
  const name = dashboardTexts[topic].tile(count ?? 0);
  return (
    <Touch
      link={links[topic]}
      label={count === null ? dashboardTexts[topic].failed : `${count} ${name}`}
      className={outline(isCompact)}
    >
      <View className="flex-row items-center justify-between pr-1">
        <Tile icon={topicLook[topic].icon} fill={fill} shape="small" />
        <Text size={isCompact && Number(count) > 99 ? 'body' : 'figure'} strong>
          {count === null ? '–' : shortCount(count)}
        </Text>
      </View>
      <Text size="pill" colour="muted">
        {isCompact ? name.replace(' ', '\n') : name}
      </Text>
    </Touch>
  );
}

export const CountTiles = memo(function CountTiles(): ReactElement {
  const isCompact = useWindowDimensions().width / useTextScale() >= ROOM_FOR_FOUR;
  return (
    <View className="flex-row flex-wrap gap-2">
      {topics.map((topic) => (
        <CountTile key={topic} topic={topic} isCompact={isCompact} />
      ))}
    </View>
  );
});
