import { ReportDetail } from '@/components/reports/ReportDetail';
import { StatusControl } from '@/components/staff/StatusControl';
import { LoadState } from '@/components/ui/LoadState';
import { reportTexts } from '@/constants/texts/reports';
import { inboxTexts } from '@/constants/texts/staff';
import { useItem } from '@/hooks/useItem';
import { useAppDispatch } from '@/hooks/useStore';
import { needsReply, reportMoves } from '@/lib/rules/reports/transitions';
import { replyToReport, inboxSource } from '@/store/reports/inbox';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const InboxReportScreen = forStaff<'inboxReport'>(['dispatcher'], function InboxReport({ id, user }) {
  const dispatch = useAppDispatch();
  const { item: report, ...state } = useItem(inboxSource(user.id), id);
  return (
    <FormScreen title={reportTexts.title} onRefresh={state.refresh}>
      {() => (
        <>
          <LoadState of={state} />
          {report && <ReportDetail report={report} />}
          {report && (
            <StatusControl
              status={report.status}
              moves={reportMoves[report.status]}
              names={reportTexts.statuses}
              textLabel={inboxTexts.reply}
              needsText={needsReply}
              onSave={(status, reply) => dispatch(replyToReport(user.id, report, status, reply))}
            />
          )}
        </>
      )}
    </FormScreen>
  );
});
