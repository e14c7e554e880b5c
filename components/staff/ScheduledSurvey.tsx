import type { ReactElement } from 'react';
import { staffTexts } from '@/constants/texts/staff';
import type { Drafts } from '@/lib/rules/staff/drafts';
import { fullMoment } from '@/lib/rules/timeLabels';
import { SurveyPreview } from '../surveys/SurveyPreview';
import { Card } from '../ui/Card';
import { DangerButton } from '../ui/DangerButton';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';
import { Scroll } from '../ui/Scroll';

type Props = { survey: Drafts['surveys']; onUnschedule: () => Promise<unknown> };

export const ScheduledSurvey = ({ survey, onUnschedule }: Props): ReactElement => (
  <Scroll>
    <Headline
      pills={<Pill text={staffTexts.statuses.scheduled} fill="info" />}
      title={survey.title}
      caption={staffTexts.scheduledHelp}
      townText={survey.description}
    />
    <Card divided>
      <Fact icon="clock" name={staffTexts.fields.opensAt} text={fullMoment(survey.opensAt)} />
      <Fact icon="flag" name={staffTexts.fields.closesAt} text={fullMoment(survey.closesAt)} />
    </Card>
    <DangerButton
      icon="edit-2"
      label={staffTexts.unschedule}
      question={staffTexts.unscheduling}
      onConfirm={onUnschedule}
      doneText={staffTexts.unscheduled}
    />
    <SurveyPreview questions={survey.questions} />
  </Scroll>
);
