import { userSchema } from '@/lib/rules/account/user';
import { alertTypes, severities } from '@/lib/rules/alerts/alert';
import { alertMoves } from '@/lib/rules/alerts/transitions';
import { eventCategories } from '@/lib/rules/events/event';
import { newsKinds } from '@/lib/rules/news/newsItem';
import { reportCategories } from '@/lib/rules/reports/report';
import { reportMoves } from '@/lib/rules/reports/transitions';
import { editableSchema } from '@/lib/rules/staff/staffItem';
import { questionSchema, surveyKinds } from '@/lib/rules/surveys/survey';
import { sql } from '../support/town';

test('each enum of the database has the values that the app knows, in the same order', async () => {
  const rows = await sql(`select typname, array_agg(enumlabel::text order by enumsortorder) labels
    from pg_enum join pg_type on pg_type.oid = enumtypid where typnamespace = 'public'::regnamespace group by 1`);
  const { publication_status, survey_status, ...enums } = Object.fromEntries(
    rows.map(({ typname, labels }) => [typname, labels]),
  );

  expect(enums).toEqual({
    alert_severity: severities,
    alert_status: Object.keys(alertMoves),
    alert_type: alertTypes,
    event_category: eventCategories,
    news_kind: newsKinds,
    question_type: questionSchema.entries.type.options,
    report_category: reportCategories,
    report_status: Object.keys(reportMoves),
    survey_kind: surveyKinds,
    user_role: userSchema.entries.role.options,
  });
  // The staff panel has one list for the statuses of all content.
  expect(new Set(editableSchema.entries.status.options)).toEqual(
    new Set([...publication_status, ...enums.alert_status, ...survey_status]),
  );
});
