import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { formTexts } from '@/constants/texts/forms';
import { Caption } from '../ui/Caption';
import { ErrorLine } from '../ui/Field';

type Props = PropsWithChildren<{
  note?: string | false;
  /** Whether a field's own error may be out of sight. */
  isLong?: boolean;
}>;

/** A form's buttons, under the reason why the last press did not go through. */
export function FormEnd({ note, isLong, children }: Props): ReactElement {
  const { errors } = useFormState();
  const problem = errors.root?.message ?? (isLong && Object.keys(errors).length > 0 && formTexts.checkFields);
  return (
    <View className="gap-2">
      {!!problem && <ErrorLine text={problem} />}
      {children}
      <Caption text={note} className="text-center" />
    </View>
  );
}
