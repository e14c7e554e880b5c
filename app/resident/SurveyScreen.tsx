import { useState, type ReactElement } from 'react';
import { SurveyDetail } from '@/components/surveys/SurveyDetail';
import { LoadState } from '@/components/ui/LoadState';
import { surveyTexts } from '@/constants/texts/surveys';
import { useItem } from '@/hooks/useItem';
import { surveySource } from '@/store/surveys/sources';
import { FormScreen } from '../navigation/FormScreen';
import type { ScreenProps } from '../navigation/routes';

export function SurveyScreen({ id }: ScreenProps<'survey'>): ReactElement {
  const state = useItem(surveySource, id);
  // A survey that closes is read again. Its form stays up meanwhile.
  const [lastShown, setLastShown] = useState(state.item);
  if (state.item && state.item !== lastShown) setLastShown(state.item);
  const survey = state.isGone ? undefined : lastShown;
  return (
    <FormScreen title={surveyTexts.title} onRefresh={state.refresh}>
      {(close) => (
        <>
          {(state.item || !survey) && <LoadState of={state} />}
          {survey && <SurveyDetail survey={survey} onDone={close} />}
        </>
      )}
    </FormScreen>
  );
}
