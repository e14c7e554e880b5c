import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { eventTexts } from '@/constants/texts/events';
import { newsTexts } from '@/constants/texts/news';
import { staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { zoneHelp } from '@/lib/rules/staff/labels';
import type { Subject } from '@/lib/rules/staff/staffItem';
import { ChipsField, ToggleField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { TimeField } from '../form/TimeField';
import { BodyField } from './BodyField';
import { DraftSurveyPreview } from './DraftSurveyPreview';
import { EventTimesField } from './EventTimesField';
import { PictureField } from './PictureField';
import { QuestionsField } from './QuestionsField';
import { WithPreview } from './WithPreview';

const { fields } = staffTexts;
const title = <TextField name="title" label={fields.title} wraps />;
const description = <TextField name="description" label={fields.description} multiline />;

const StartField = (props: { name: string; label: string }): ReactElement => <TimeField {...props} help={zoneHelp()} />;

export const contentFields: Record<Subject, ReactElement> = {
  alerts: (
    <>
      {title}
      <ChipsField name="severity" label={fields.severity} options={alertTexts.severities} />
      <ChipsField name="type" label={fields.type} options={alertTexts.types} />
      <TextField name="area" label={alertTexts.facts.area} help={staffTexts.areaHelp} multiline />
      {description}
      <StartField name="startsAt" label={alertTexts.facts.start} />
      <TimeField name="expectedEndAt" label={alertTexts.facts.end} optionalAfter="startsAt" />
    </>
  ),
  events: (
    <>
      {title}
      <ChipsField name="category" label={eventTexts.categoryLabel} options={eventTexts.categories} />
      <TextField name="venue" label={eventTexts.facts.venue} wraps />
      <EventTimesField />
      {description}
      <PictureField name="imageKey" />
    </>
  ),
  news: (
    <>
      {title}
      <ChipsField name="kind" label={fields.kind} options={newsTexts.kinds} />
      <BodyField />
      <PictureField name="coverKey" />
    </>
  ),
  surveys: (
    <>
      {title}
      <ChipsField name="kind" label={fields.kind} options={surveyTexts.kinds} />
      {description}
      <StartField name="opensAt" label={fields.opensAt} />
      <TimeField name="closesAt" label={fields.closesAt} />
      <ToggleField name="resultsPublic" label={fields.resultsPublic} />
      <WithPreview name="questions" preview={<DraftSurveyPreview />}>
        <QuestionsField />
      </WithPreview>
    </>
  ),
  pages: <BodyField />,
};
