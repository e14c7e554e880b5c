import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

export function Spinner({ isOnSolid }: { isOnSolid?: boolean }): ReactElement {
  const palette = usePalette();
  if (useReducedMotion()) return <Icon name="loader" colour={isOnSolid ? 'onSolid' : 'brand'} />;
  return <ActivityIndicator aria-hidden color={isOnSolid ? palette['on-solid'] : palette.brand} />;
}
