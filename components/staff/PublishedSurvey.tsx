import type { ReactElement } from 'react';
import { View } from 'react-native';
import { staffTexts } from '@/constants/texts/staff';
import { useClock } from '@/hooks/useClock';
import { useList } from '@/hooks/useList';
import { useAppDispatch } from '@/hooks/useStore';
import { draftOf } from '@/lib/rules/staff/drafts';
import { isScheduled } from '@/lib/rules/staff/labels';
import type { ContentStatus, Editable } from '@/lib/rules/staff/staffItem';
import { surveyDeadline } from '@/lib/rules/surveys/labels';
import type { Comment } from '@/lib/rules/surveys/results';
import { isOpen, type Survey } from '@/lib/rules/surveys/survey';
import { commentList, saveContent, staffResultsSource } from '@/store/staff/editor';
import { SurveyResults } from '../surveys/SurveyResults';
import { DangerButton } from '../ui/DangerButton';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { ListView } from '../ui/ListView';
import { Section } from '../ui/Section';
import { ExportButton } from './ExportButton';
import { ScheduledSurvey } from './ScheduledSurvey';

const renderComment = ({ texts }: Comment): ReactElement => (
  <>
    {texts.map(({ number, question, answer }) => (
      <Fact key={number} icon="message-square" name={`${number}. ${question}`} text={answer} />
    ))}
  </>
);

function asResidentsGetIt(saved: Editable): Survey {
  const draft = draftOf('surveys', saved);
  const status = draft.status === 'open' ? 'open' : 'closed';
  return { ...saved, ...draft, status, digest: '', publishedAt: draft.opensAt, questionCount: draft.questions.length };
}

type Props = { userId: string; saved: Editable };

function SurveyAnswers({ userId, saved, onClose }: Props & { onClose: () => Promise<unknown> }): ReactElement {
  const survey = asResidentsGetIt(saved);
  const { deadline, canClose } = useClock((now) => ({
    deadline: surveyDeadline(survey, now),
    canClose: isOpen(survey, now),
  }));
  const comments = useList(commentList(userId, survey.id));
  return (
    <ListView
      list={comments}
      renderRow={renderComment}
      empty={{ icon: 'message-square', title: staffTexts.noComments }}
      header={
        <View className="gap-5">
          <Headline title={survey.title} caption={deadline} townText={survey.description} />
          {canClose && (
            <DangerButton
              icon="lock"
              label={staffTexts.close}
              question={staffTexts.closing}
              onConfirm={onClose}
              doneText={staffTexts.saved}
            />
          )}
          <ExportButton userId={userId} survey={survey} />
          <SurveyResults source={staffResultsSource(userId)} surveyId={survey.id} asOf={comments.checkedAt} />
          <Section title={staffTexts.comments} />
        </View>
      }
    />
  );
}

/** Past the draft a survey cannot be edited. Until it opens it can go back to draft, and then it shows its answers. */
export function PublishedSurvey({ userId, saved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const survey = draftOf('surveys', saved);
  const moveTo = (status: ContentStatus) => (): Promise<unknown> =>
    dispatch(saveContent(userId, { subject: 'surveys', id: saved.id, draft: { ...survey, status }, seen: saved }));
  return useClock((now) => isScheduled(survey.status, survey.opensAt, now)) ? (
    <ScheduledSurvey survey={survey} onUnschedule={moveTo('draft')} />
  ) : (
    <SurveyAnswers userId={userId} saved={saved} onClose={moveTo('closed')} />
  );
}
