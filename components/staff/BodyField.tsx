import { useMemo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { staffTexts } from '@/constants/texts/staff';
import { htmlOfBody } from '@/lib/queries/staffColumns';
import type { DraftBody } from '@/lib/rules/staff/drafts';
import { trimmed } from '@/lib/rules/typedText';
import { ToggleField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { RichText } from '../ui/RichText';
import { WithPreview } from './WithPreview';

const { fields } = staffTexts;

function Preview(): ReactElement {
  const { text, isHtml }: DraftBody = useWatch({ name: 'body' });
  const html = useMemo(() => htmlOfBody({ text: trimmed(text), isHtml }), [text, isHtml]);
  return (
    <Card className="h-[420px]">
      <RichText title={useFormContext().getValues('title') || staffTexts.views.preview} caption="" bodyHtml={html} />
    </Card>
  );
}

export function BodyField(): ReactElement {
  const isHtml: boolean = useWatch({ name: 'body.isHtml' });
  const [wasHtml] = useState(isHtml);
  return (
    <WithPreview name="body" preview={<Preview />}>
      <TextField
        name="body.text"
        label={fields.body}
        help={isHtml ? staffTexts.htmlHelp : staffTexts.markdownHelp}
        multiline
      />
      {(isHtml || wasHtml) && <ToggleField name="body.isHtml" label={fields.isHtml} />}
    </WithPreview>
  );
}
