import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { shortCount } from '@/constants/texts/numbers';
import { useAppSelector } from '@/hooks/useStore';
import { useTextScale } from '@/lib/device/textScale';
import { topics, type Topic } from '@/lib/rules/topics';
import { selectCount } from '@/store/dashboard/selectors';
import { topicLook } from '../topicLook';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { Touch } from '../ui/Touch';

// The narrowest screen, at normal text size, on which "Upcoming" fits a quarter of the row.
const ROOM_FOR_FOUR = 360;

const outline = (isCompact: boolean): string =>
  `grow gap-1.5 rounded-card border border-line bg-card py-2.5 ${isCompact ? 'min-h-[88px] basis-0 pl-2.5 pr-0.5' : 'min-h-[72px] basis-2/5 px-2.5'}`;

function CountTile({ topic, isCompact }: { topic: Topic; isCompact: boolean }): ReactElement {
  const count = useAppSelector((state) => selectCount(state, topic));
  const { icon, fill } = topicLook[topic];
  const name = dashboardTexts[topic].tile(count ?? 0);
  return (
    <Touch
      link={links[topic]}
      label={count === null ? dashboardTexts[topic].failed : `${count} ${name}`}
      className={outline(isCompact)}
    >
      <View className="flex-row items-center justify-between pr-1.5">
        <Tile icon={icon} fill={topic === 'alerts' && count === 0 ? 'good' : fill} shape="small" />
        <Text size={isCompact && Number(count) > 9 ? 'body' : 'figure'} strong>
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
