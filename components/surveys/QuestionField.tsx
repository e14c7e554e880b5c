import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { surveyTexts } from '@/constants/texts/surveys';
import { useIsLocked } from '@/hooks/useFormScreen';
import { dotted } from '@/lib/rules/phrases';
import { SCALE, type Answers } from '@/lib/rules/surveys/answers';
import type { Question } from '@/lib/rules/surveys/survey';
import { TextField } from '../form/TextField';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

type Props = { question: Question; isReadOnly?: boolean };

const icons = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] } as const;

const helpFor = ({ type, required }: Question): string =>
  dotted(surveyTexts.hints[type], required && surveyTexts.required);

function ChoiceQuestion({ question, isReadOnly }: Props): ReactElement {
  const { field, fieldState } = useController<Answers>({ name: question.id });
  const isLocked = useIsLocked();
  const isScale = question.type === 'scale';
  const role = question.type === 'multi' ? 'checkbox' : 'radio';
  const isChosen = (option: string | number): boolean => [field.value].flat().includes(option);

  function choose(option: string | number): void {
    if (role === 'checkbox') field.onChange(question.options.filter((other) => isChosen(other) !== (other === option)));
    // An optional answer can be taken back.
    else field.onChange(isChosen(option) && !question.required ? '' : option);
  }

  return (
    <Field label={question.text} help={helpFor(question)} error={fieldState.error?.message}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={question.text}
        className={isScale ? 'flex-row gap-2' : 'gap-2'}
      >
        {(isScale ? SCALE : question.options).map((option) => (
          <Touch
            key={option}
            role={role}
            aria-checked={isChosen(option)}
            label={String(option)}
            disabled={isReadOnly || isLocked}
            onPress={() => choose(option)}
            className={`items-center rounded-button border py-3 ${isScale ? 'flex-1 gap-1' : 'flex-row gap-3 px-3'} ${isChosen(option) ? 'border-brand bg-brand-wash' : 'border-line bg-field'}`}
          >
            <Icon name={icons[role][isChosen(option) ? 1 : 0]} colour={isChosen(option) ? 'brand' : 'muted'} />
            <Text className="shrink">{option}</Text>
          </Touch>
        ))}
      </View>
    </Field>
  );
}

export const QuestionField = ({ question, isReadOnly }: Props): ReactElement =>
  question.type === 'text' ? (
    <TextField name={question.id} label={question.text} help={helpFor(question)} multiline readOnly={isReadOnly} />
  ) : (
    <ChoiceQuestion question={question} isReadOnly={isReadOnly} />
  );
