import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { TextColour } from './tones';

type Props = {
  icon: IconName;
  text: string;
  colour?: TextColour;
  strong?: boolean;
  className?: string;
};

export const IconLine = ({ icon, text, colour, strong, className = '' }: Props): ReactElement => (
  <View className={`flex-row items-center gap-1.5 ${className}`}>
    <Icon name={icon} size="small" colour={colour} />
    <Text size="caption" colour={colour} strong={strong} className="flex-1">
      {text}
    </Text>
  </View>
);
