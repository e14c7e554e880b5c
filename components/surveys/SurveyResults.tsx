import type { ReactElement } from 'react';
import { View } from 'react-native';
import { surveyTexts } from '@/constants/texts/surveys';
import { useItem } from '@/hooks/useItem';
import { dotted } from '@/lib/rules/phrases';
import type { Results } from '@/lib/rules/surveys/results';
import type { ItemSource } from '@/store/core/collections/items';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { LoadState } from '../ui/LoadState';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const Bar = ({ label, count, percent }: Results['questions'][number]['options'][number]): ReactElement => (
  <View accessible className="mt-1 gap-1">
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="shrink">{label}</Text>
      <Text strong>{surveyTexts.share(percent, count)}</Text>
    </View>
    <View className="h-2 rounded-pill bg-field">
      <View className="h-2 rounded-pill bg-brand" style={{ width: `${percent}%` }} />
    </View>
  </View>
);

type Props = {
  source: ItemSource<Results>;
  surveyId: string;
  /** When the page around them was last refreshed; they follow it. */
  asOf: number | null | undefined;
};

export function SurveyResults({ source, surveyId, asOf }: Props): ReactElement {
  const state = useItem(source, surveyId, { trigger: asOf });
  if (!state.item) return <LoadState of={state} />;
  return (
    <Section title={dotted(surveyTexts.results, surveyTexts.responses(state.item.responses))}>
      {state.item.questions.map(({ id, text, answered, options }) => (
        <Card key={id} className="p-3.5">
          <Field label={text} help={surveyTexts.answers(answered)}>
            {options.map((option) => (
              <Bar key={option.label} {...option} />
            ))}
          </Field>
        </Card>
      ))}
    </Section>
  );
}
