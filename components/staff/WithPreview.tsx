import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { staffTexts } from '@/constants/texts/staff';
import { Chips } from '../ui/Chips';

type View = keyof typeof staffTexts.views;

type Props = PropsWithChildren<{ name: string; preview: ReactElement }>;

/** The fields under `name`, or what residents will see of them. While they have an error, the fields show. */
export function WithPreview({ name, preview, children }: Props): ReactElement {
  const { trigger } = useFormContext();
  const { errors } = useFormState({ name });
  const [view, setView] = useState<View>('write');
  if (view === 'preview' && errors[name]) setView('write');

  const show = async (wanted: View): Promise<void> => setView((await trigger(name)) ? wanted : 'write');
  return (
    <>
      <Chips
        label={staffTexts.viewLabel}
        options={staffTexts.views}
        value={view}
        onChange={(wanted) => void show(wanted)}
        stretch
      />
      {view === 'write' ? children : preview}
    </>
  );
}
