import type { ReactElement } from 'react';
import { Text } from './Text';

type Props = { text: string | false | undefined; className?: string };

/** A quiet second line, or nothing when there is none to give. */
export const Caption = ({ text, className }: Props): ReactElement | null =>
  text ? (
    <Text size="caption" colour="muted" className={className}>
      {text}
    </Text>
  ) : null;
