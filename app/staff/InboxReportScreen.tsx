import { AnswerForm } from '@/components/reports/AnswerForm';
import { ReportDetail } from '@/components/reports/ReportDetail';
import { LoadState } from '@/components/ui/LoadState';
import { reportTexts } from '@/constants/texts/reports';
import { useItem } from '@/hooks/useItem';
import { inboxSource } from '@/store/reports/inbox';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const InboxReportScreen = forStaff<'inboxReport'>(['dispatcher'], function InboxReport({ id, user }) {
  const { item: report, ...state } = useItem(inboxSource(user.id), id);
  return (
    <FormScreen title={reportTexts.title} onRefresh={state.refresh}>
      {(close) => (
        <>
          <LoadState of={state} />
          {report && <ReportDetail report={report} />}
          {report && <AnswerForm userId={user.id} report={report} onHandedOn={close} />}
        </>
      )}
    </FormScreen>
  );
});
