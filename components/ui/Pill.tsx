import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import type { Mark } from '@/lib/rules/marks';
import { Text } from './Text';
import { fillOf, type Fill } from './tones';

const solid = { background: 'bg-brand', colour: 'onSolid' } as const;

export function Pill({ text, fill }: { text: string; fill: Fill | 'solid' }): ReactElement {
  const { background, colour } = fill === 'solid' ? solid : fillOf(fill);
  return (
    <Text size="pill" colour={colour} strong className={`pill ${background}`}>
      {text}
    </Text>
  );
}

export const MarkDot = ({ mark, text }: { mark: Mark; text?: string }): ReactElement => (
  <View className="flex-row items-center gap-1">
    <View className="h-2 w-2 rounded-full bg-brand" />
    <Text size="pill" colour="brand" strong>
      {text ?? commonTexts.marks[mark]}
    </Text>
  </View>
);

export const Pills = ({ children }: PropsWithChildren): ReactElement => <View className="pills">{children}</View>;
