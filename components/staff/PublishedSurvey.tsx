import type { ReactElement } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { staffTexts } from '@/constants/texts/staff';
import { useClock } from '@/hooks/useClock';
import { useList } from '@/hooks/useList';
import { useAppDispatch } from '@/hooks/useStore';
import type { Editable } from '@/lib/rules/staff/staffItem';
import { surveyDeadline } from '@/lib/rules/surveys/labels';
import type { Comment } from '@/lib/rules/surveys/results';
import { isOpen, surveySchema } from '@/lib/rules/surveys/survey';
import { commentList, saveContent, staffResultsSource } from '@/store/staff/editor';
import { SurveyResults } from '../surveys/SurveyResults';
import { DangerButton } from '../ui/DangerButton';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { ListView } from '../ui/ListView';
import { Section } from '../ui/Section';

const renderComment = ({ texts }: Comment): ReactElement => (
  <>
    {texts.map(({ question, answer }, index) => (
      <Fact key={index} icon="message-square" name={question} text={answer} />
    ))}
  </>
);

/** Past the draft a survey cannot be edited: its editor sees the answers, and can close it. */
export function PublishedSurvey({ userId, saved }: { userId: string; saved: Editable }): ReactElement {
  const dispatch = useAppDispatch();
  const survey = v.parse(surveySchema, saved);
  const { deadline, canClose } = useClock((now) => ({
    deadline: surveyDeadline(survey, now),
    canClose: isOpen(survey, now),
  }));
  const comments = useList(commentList(userId, survey.id));
  const close = (): Promise<void> =>
    dispatch(
      saveContent(userId, {
        subject: 'surveys',
        id: survey.id,
        fields: { status: 'closed' },
        seenVersion: saved.updatedAt,
      }),
    );
  return (
    <ListView
      list={comments}
      renderRow={renderComment}
      empty={{ icon: 'message-square', title: staffTexts.noComments }}
      header={
        <View className="gap-5">
          <Headline title={survey.title} caption={deadline} text={survey.description} />
          {canClose && (
            <DangerButton
              icon="lock"
              label={staffTexts.close}
              question={staffTexts.closing}
              onConfirm={close}
              doneText={staffTexts.saved}
            />
          )}
          <SurveyResults source={staffResultsSource(userId)} surveyId={survey.id} asOf={comments.checkedAt} />
          <Section title={staffTexts.comments} />
        </View>
      }
    />
  );
}
