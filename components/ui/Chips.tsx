import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLocked } from '@/hooks/useFormScreen';
import { useIsLargeText } from '@/hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

type Props<Value extends string> = {
  label: string;
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** As segments, which share the width. */
  stretch?: boolean;
};

/** Chooses one of a few. The chosen one has a tick, so nothing rests on colour. */
export function Chips<Value extends string>({ label, options, value, onChange, stretch }: Props<Value>): ReactElement {
  const segment = useIsLargeText() ? 'grow rounded-button' : 'flex-1 rounded-button';
  const isLocked = useIsLocked();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {(Object.entries(options) as [Value, string][]).map(([option, text]) => {
        const isChosen = option === value;
        return (
          <Touch
            key={option}
            role="radio"
            aria-checked={isChosen}
            label={text}
            disabled={isLocked}
            onPress={() => onChange(option)}
            className={`max-w-full flex-row items-center justify-center gap-1.5 border px-3.5 ${
              stretch ? segment : 'rounded-bar'
            } ${isChosen ? 'border-brand bg-brand-wash' : 'border-line bg-card'}`}
          >
            {isChosen && <Icon name="check" size="small" colour="brand" />}
            <Text size="caption" strong colour={isChosen ? 'brand' : 'muted'} className="shrink">
              {text}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
