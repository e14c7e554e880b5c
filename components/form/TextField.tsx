import type { ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useIsLocked } from '@/hooks/useFormScreen';
import { Field } from '../ui/Field';

type Props = TextInputProps & {
  name: string;
  label: string;
  help?: string;
  /** A multiline field starts one line high. */
  startsShort?: boolean;
  /** For one line that can be long, such as a title: it wraps, so all of it can be read. */
  wraps?: boolean;
};

const LINE_BREAK = /\r\n?|[\n\u2028]/;

/** No maxLength, which would cut pasted text silently. A list is edited as one entry on each line. */
export function TextField({ name, label, help, startsShort, wraps, ...input }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string | string[]>>({ name });
  const isLocked = useIsLocked();
  const isList = Array.isArray(value);
  const error = [fieldState.error as FieldError | FieldError[]].flat().find(Boolean)?.message;
  const grows = input.multiline || wraps;

  function change(text: string): void {
    if (isList) onChange(text.split(LINE_BREAK));
    else onChange(wraps ? text.split(LINE_BREAK).join(' ') : text);
  }

  return (
    <Field label={label} help={help} error={error}>
      <TextInput
        {...input}
        ref={ref}
        readOnly={isLocked || input.readOnly}
        aria-label={label}
        aria-invalid={!!error}
        value={isList ? value.join('\n') : value}
        onChangeText={change}
        multiline={grows}
        submitBehavior={wraps ? 'blurAndSubmit' : input.submitBehavior}
        onBlur={onBlur}
        // It grows with its text, so it is the page that scrolls.
        scrollEnabled={!grows}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-tile border bg-field p-3 type-body text-ink ${error ? 'border-critical' : 'border-line'} ${input.multiline && !startsShort ? 'min-h-32' : 'min-h-12'} ${grows ? 'web:[field-sizing:content]' : ''}`}
      />
    </Field>
  );
}
