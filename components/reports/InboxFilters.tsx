import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { inboxTexts } from '@/constants/texts/inbox';
import { reportTexts } from '@/constants/texts/reports';
import { newId } from '@/lib/device/ids';
import type { InboxFilter } from '@/lib/rules/reports/listings';
import { trimmed } from '@/lib/rules/typedText';
import { TextField } from '../form/TextField';
import { Chips } from '../ui/Chips';

const TYPING_PAUSE = 300;
const statuses = { all: inboxTexts.all, ...reportTexts.statuses };

type Props = { filter: InboxFilter; onChange: (filter: InboxFilter) => void };

export function InboxFilters({ filter, onChange }: Props): ReactElement {
  const form = useForm({ defaultValues: { search: '' } });
  const text = trimmed(useWatch({ control: form.control, name: 'search' }));
  const search = useEffectEvent(() => {
    if (text !== (filter.search?.text ?? '')) onChange({ ...filter, search: text ? { id: newId(), text } : undefined });
  });
  useEffect(() => {
    const timer = setTimeout(search, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <FormProvider {...form}>
      <TextField name="search" label={inboxTexts.search} inputMode="search" autoCapitalize="none" autoCorrect={false} />
      <Chips
        label={inboxTexts.status}
        options={statuses}
        value={filter.status ?? 'all'}
        onChange={(status) => onChange({ ...filter, status: status === 'all' ? undefined : status })}
      />
    </FormProvider>
  );
}
