import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';
import { LinkedText } from './LinkedText';
import { Pills } from './Pill';
import { Text } from './Text';

type Props = {
  pills?: ReactNode;
  title: string;
  caption?: string;
  /** Stays plain. */
  text?: string;
  /** Written by the town, so its numbers and addresses can be tapped. */
  townText?: string;
};

/** How every detail begins. */
export const Headline = ({ pills, title, caption, text, townText }: Props): ReactElement => (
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
    {!!townText && <LinkedText text={townText} className="mt-2" />}
  </View>
);
