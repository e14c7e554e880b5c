import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { capitalised, dotted } from '@/lib/rules/phrases';
import { momentLabel } from '@/lib/rules/timeLabels';
import { Caption } from './Caption';
import { Card } from './Card';
import { LinkedText } from './LinkedText';
import { Pill, Pills } from './Pill';
import { Section } from './Section';
import { Text } from './Text';
import type { Tone } from './tones';

type Entry = {
  at: number;
  status: string;
  tone: Tone;
  /** What the town wrote. */
  text: string | null;
  /** What changed, in the app's words. */
  detail?: string;
  signature?: string;
};

const TimelineEntry = memo(function TimelineEntry({ at, status, tone, text, detail, signature }: Entry): ReactElement {
  const when = useClock((now) => capitalised(momentLabel(at, now)));
  return (
    <View className="gap-1 p-3.5">
      <Pills>
        <Pill text={status} fill={tone} />
        <Caption text={dotted(when, text && signature)} />
      </Pills>
      {!!detail && (
        <Text strong selectable>
          {detail}
        </Text>
      )}
      {!!text && <LinkedText text={text} />}
    </View>
  );
});

/** Takes entries oldest first, and shows the latest word on top. */
export const Timeline = ({ title, entries }: { title: string; entries: Entry[] }): ReactElement => (
  <Section title={title}>
    <Card divided>{entries.map((entry, index) => <TimelineEntry key={index} {...entry} />).reverse()}</Card>
  </Section>
);
