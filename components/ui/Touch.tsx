import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useOpenLink } from '@/hooks/useOpenLink';

/** Either leads to one of the app's links, or does something. */
export type Action = { link: string; onPress?: never } | { link?: never; onPress: () => unknown };

type Props = Omit<PressableProps, 'onPress'> & Action & { label: string };

/** Everything that can be tapped. It cannot be written without a label. */
export function Touch({ label, link, onPress, className = '', ...props }: Props): ReactElement {
  const openLink = useOpenLink();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={() => void (onPress ? onPress() : openLink(link))}
      className={`touch-target active:opacity-60 ${className}`}
    />
  );
}
