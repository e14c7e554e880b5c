import type { ReactElement } from 'react';
import { SurveyDetail } from '@/components/surveys/SurveyDetail';
import { LoadState } from '@/components/ui/LoadState';
import { surveyTexts } from '@/constants/texts/surveys';
import { useItem } from '@/hooks/useItem';
import { surveySource } from '@/store/surveys/sources';
import { FormScreen } from '../navigation/FormScreen';
import type { ScreenProps } from '../navigation/routes';

export function SurveyScreen({ id }: ScreenProps<'survey'>): ReactElement {
  const state = useItem(surveySource, id);
  return (
    <FormScreen title={surveyTexts.title} onRefresh={state.refresh}>
      {(close) => (
        <>
          <LoadState of={state} />
          {state.item && <SurveyDetail survey={state.item} onDone={close} />}
        </>
      )}
    </FormScreen>
  );
}
