import { useMemo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { staffTexts } from '@/constants/texts/staff';
import { pictureUrl } from '@/lib/queries/pictures';
import { htmlOfMarkdown } from '@/lib/rules/richText/markdown';
import { trimmed } from '@/lib/rules/typedText';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { RichText } from '../ui/RichText';

type BodyView = keyof typeof staffTexts.bodyViews;

function Preview(): ReactElement {
  const source: string = useWatch({ name: 'bodySource' });
  const html = useMemo(() => htmlOfMarkdown(trimmed(source), pictureUrl('')), [source]);
  return (
    <Card className="h-[420px]">
      <RichText
        title={useFormContext().getValues('title') || staffTexts.bodyViews.preview}
        caption=""
        bodyHtml={html}
      />
    </Card>
  );
}

export function BodyField(): ReactElement {
  const { trigger } = useFormContext();
  const [view, setView] = useState<BodyView>('write');
  // A text that is over the limit stays in the field, beside its error.
  const show = async (wanted: BodyView): Promise<void> => setView((await trigger('bodySource')) ? wanted : 'write');
  return (
    <View className="gap-2">
      <Chips
        label={staffTexts.bodyViewLabel}
        options={staffTexts.bodyViews}
        value={view}
        onChange={(wanted) => void show(wanted)}
        stretch
      />
      {view === 'write' ? (
        <TextField name="bodySource" label={staffTexts.fields.body} help={staffTexts.markdownHelp} multiline />
      ) : (
        <Preview />
      )}
    </View>
  );
}
