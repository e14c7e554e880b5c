import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { alertUpdateTexts, staffTexts } from '@/constants/texts/staff';
import { alertMoves } from '@/lib/rules/alerts/transitions';
import { notifies, type Drafts } from '@/lib/rules/staff/drafts';
import { ChipsField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { Headline } from '../ui/Headline';
import { Toggle } from '../ui/Toggle';

const { fields, statuses } = staffTexts;

/** What a published alert has beyond its own fields. Offers only legal moves. */
export function AlertUpdateFields({ saved }: { saved: Drafts['alerts'] }): ReactElement {
  const { field: notify } = useController({ name: 'notify' });
  const isResolved = useWatch({ name: 'status' }) === 'resolved';
  const offered = [saved.status, ...alertMoves[saved.status as keyof typeof alertMoves]];
  return (
    <>
      <Headline title={saved.title} />
      <ChipsField
        name="status"
        label={fields.status}
        options={Object.fromEntries(offered.map((status) => [status, statuses[status]]))}
      />
      <TextField
        name="note"
        label={fields.note}
        help={isResolved ? alertUpdateTexts.closingNoteHelp : alertUpdateTexts.noteHelp}
        multiline
      />
      <Toggle
        label={fields.notify}
        help={alertUpdateTexts.notifyHelp}
        isOn={notifies({ notify: notify.value }, saved)}
        onChange={notify.onChange}
      />
    </>
  );
}
