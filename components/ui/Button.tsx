import type { ReactElement } from 'react';
import { useBusy } from '@/hooks/useBusy';
import { useIsLocked } from '@/hooks/useFormScreen';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';

const looks = {
  solid: { box: 'min-h-12 gap-2 rounded-button bg-brand px-4 py-2', colour: 'onSolid' },
  outline: { box: 'min-h-12 gap-2 rounded-button border border-line bg-card px-4 py-2', colour: 'brand' },
  danger: { box: 'min-h-12 gap-2 rounded-button bg-critical-wash px-4 py-2', colour: 'critical' },
  round: { box: 'h-11 w-11 rounded-full border border-line', colour: 'ink' },
  bare: { box: 'h-11 w-11', colour: 'muted' },
} as const;

type Props = {
  label: string;
  /** While a returned promise is pending, the button is busy and takes no second tap. */
  onPress: () => unknown;
  /** `round` and `bare` show the icon alone. */
  look?: keyof typeof looks;
  icon?: IconName;
  className?: string;
};

export function Button({ label, onPress, look = 'solid', icon, className = '' }: Props): ReactElement {
  const [isBusy, run] = useBusy();
  const isLocked = useIsLocked();
  const { box, colour } = looks[look];
  return (
    <Touch
      label={label}
      aria-busy={isBusy}
      disabled={isLocked && !isBusy}
      onPress={() => run(onPress)}
      className={`flex-row items-center justify-center ${box} ${className}`}
    >
      {isBusy ? <Spinner isOnSolid={look === 'solid'} /> : icon && <Icon name={icon} colour={colour} />}
      {look !== 'round' && look !== 'bare' && (
        <Text strong colour={colour} className="shrink text-center">
          {label}
        </Text>
      )}
    </Touch>
  );
}
