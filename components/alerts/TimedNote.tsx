import type { ReactElement } from 'react';
import { onOneLine, type Note } from '@/lib/rules/alerts/labels';
import { Text } from '../ui/Text';

/** Goes inside a Text, which clips it. */
export const TimedNote = ({ note }: { note: Note }): ReactElement => (
  <>
    <Text size="caption" strong>
      {note.when}
    </Text>
    {` ${onOneLine(note.text)}`}
  </>
);
