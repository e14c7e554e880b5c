import { useEffect } from 'react';
import { UpdateForm } from '@/components/reports/UpdateForm';
import { ReportDetail } from '@/components/reports/ReportDetail';
import { LoadState } from '@/components/ui/LoadState';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useItem } from '@/hooks/useItem';
import { useAppDispatch } from '@/hooks/useStore';
import { discardDraftsOf } from '@/store/reports/actions';
import { inboxSource } from '@/store/reports/inbox';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const InboxReportScreen = forStaff<'inboxReport'>(['dispatcher'], function InboxReport({ id, user }) {
  const { item: report, ...state } = useItem(inboxSource(user.id), id);
  const dispatch = useAppDispatch();
  const { isGone } = state;
  useEffect(() => {
    if (isGone) dispatch(discardDraftsOf(links.inboxReport(id)));
  }, [dispatch, id, isGone]);
  return (
    <FormScreen title={reportTexts.title} onRefresh={state.refresh}>
      {(close) => (
        <>
          <LoadState of={state} />
          {report && <ReportDetail report={report} />}
          {report && <UpdateForm userId={user.id} report={report} onHandedOn={close} />}
        </>
      )}
    </FormScreen>
  );
});
