import { useState } from 'react';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { PublishedSurvey } from '@/components/staff/PublishedSurvey';
import { LoadState } from '@/components/ui/LoadState';
import { staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { useHasContentDraft } from '@/hooks/useContentForm';
import { useItem } from '@/hooks/useItem';
import { editableSource } from '@/store/staff/editor';
import { FormScreen } from '../navigation/FormScreen';
import { Screen } from '../navigation/Screen';
import { forStaff } from '../navigation/signedIn';

export const EditScreen = forStaff<'staffEditor'>(['editor'], function Edit({ topic, id, user }) {
  const state = useItem(editableSource(user.id, topic), id);
  // Once the form is up it stays, with its text, even if someone else publishes or deletes the item.
  const [hasForm, setHasForm] = useState(false);
  const hasDraft = useHasContentDraft(topic, id);
  if (!hasForm && (state.item || hasDraft)) {
    if (!hasDraft && topic === 'surveys' && state.item && state.item.status !== 'draft') {
      return (
        <Screen title={surveyTexts.title}>
          <PublishedSurvey userId={user.id} saved={state.item} />
        </Screen>
      );
    }
    setHasForm(true);
  }
  return (
    <FormScreen title={staffTexts.edit[topic]}>
      {(close) => (
        <>
          <LoadState of={state} />
          {hasForm && <ContentEditor userId={user.id} subject={topic} id={id} onDone={close} />}
        </>
      )}
    </FormScreen>
  );
});
