import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { limits } from '@/constants/limits';
import { formTexts } from '@/constants/texts/forms';
import { questionTexts } from '@/constants/texts/staff';
import { newId } from '@/lib/device/ids';
import { hasOptions, type Question } from '@/lib/rules/surveys/survey';
import { ChipsField, ToggleField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { DangerButton } from '../ui/DangerButton';

function QuestionEditor({
  index,
  onMoveUp,
  onRemove,
}: {
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}): ReactElement {
  const path = `questions.${index}`;
  const type: Question['type'] = useWatch({ name: `${path}.type` });
  return (
    <Card className="gap-3 p-3.5">
      <TextField name={`${path}.text`} label={questionTexts.numbered(index)} wraps />
      <ChipsField name={`${path}.type`} label={questionTexts.typeOf(index)} options={questionTexts.types} />
      {hasOptions(type) && (
        <TextField
          name={`${path}.options`}
          label={questionTexts.optionsOf(index)}
          help={questionTexts.optionsHelp}
          multiline
        />
      )}
      <ToggleField name={`${path}.required`} label={questionTexts.requiredOf(index)} />
      <View className="gap-2">
        {index > 0 && <Button look="outline" icon="arrow-up" label={questionTexts.moveUp(index)} onPress={onMoveUp} />}
        <DangerButton
          label={formTexts.remove(questionTexts.numbered(index))}
          question={questionTexts.removal}
          onConfirm={onRemove}
        />
      </View>
    </Card>
  );
}

export function QuestionsField(): ReactElement {
  const { fields, append, move, remove } = useFieldArray<{ questions: Question[] }>({ name: 'questions' });
  const add = (): void => append({ id: newId(), type: 'single', text: '', options: [], required: true });
  return (
    <>
      {fields.map(({ id }, index) => (
        <QuestionEditor key={id} index={index} onMoveUp={() => move(index, index - 1)} onRemove={() => remove(index)} />
      ))}
      {fields.length < limits.questions ? (
        <Button look="outline" icon="plus" label={questionTexts.add} onPress={add} />
      ) : (
        <Callout icon="info" tone="info" text={questionTexts.tooMany} />
      )}
    </>
  );
}
