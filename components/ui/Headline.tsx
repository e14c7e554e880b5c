import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';
import { Pills } from './Pill';
import { Text } from './Text';

type Props = { pills?: ReactNode; title: string; caption?: string; text?: string };

/** How every detail begins. */
export const Headline = ({ pills, title, caption, text }: Props): ReactElement => (
  <View className="gap-1">
    {pills && <Pills>{pills}</Pills>}
    <Text heading={2} size="title" selectable>
      {title}
    </Text>
    <Caption text={caption} />
    {!!text && (
      <Text selectable className="mt-2">
        {text}
      </Text>
    )}
  </View>
);
