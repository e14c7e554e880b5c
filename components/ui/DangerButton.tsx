import type { ReactElement } from 'react';
import { useShowToast } from '@/hooks/useShowToast';
import { logError } from '@/lib/device/log';
import { actionFailureText } from '@/lib/rules/failureText';
import { Button } from './Button';
import { useDialog } from './Dialog';
import type { IconName } from './Icon';

type Props = {
  label: string;
  question: { title: string; message: string; action: string };
  onConfirm: () => unknown;
  doneText?: string;
  icon?: IconName;
};

/** For what cannot be undone: asks first, and says how it went. */
export function DangerButton({ label, question, onConfirm, doneText, icon = 'trash-2' }: Props): ReactElement {
  const showToast = useShowToast();
  const [dialog, confirm] = useDialog();

  async function press(): Promise<void> {
    if (!(await confirm(question))) return;
    try {
      await onConfirm();
      if (doneText) showToast(doneText, 'good');
    } catch (error) {
      logError(label.toLowerCase(), error);
      showToast(actionFailureText(error), 'warning');
    }
  }

  return (
    <>
      <Button look="danger" icon={icon} label={label} onPress={press} />
      {dialog}
    </>
  );
}
