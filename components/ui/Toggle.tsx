import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLocked } from '@/hooks/useFormScreen';
import { spoken } from '@/lib/rules/phrases';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

type Props = { label: string; help?: string; isOn: boolean; onChange: (isOn: boolean) => unknown; className?: string };

/** The whole row is the switch: one stop for a screen reader, and wide enough for any thumb. */
export const Toggle = ({ label, help, isOn, onChange, className = '' }: Props): ReactElement => (
  <Touch
    role="switch"
    aria-checked={isOn}
    label={spoken(label, help)}
    disabled={useIsLocked()}
    onPress={() => onChange(!isOn)}
    className={`flex-row items-center gap-3 ${className}`}
  >
    <View className="flex-1">
      <Text strong>{label}</Text>
      <Caption text={help} />
    </View>
    <View className={`w-[50px] rounded-card p-[3px] ${isOn ? 'items-end bg-brand' : 'items-start bg-muted'}`}>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
        {isOn && <Icon name="check" size="small" colour="brand" />}
      </View>
    </View>
  </Touch>
);
