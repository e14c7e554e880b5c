import { useState } from 'react';
import { ReportEditor } from '@/components/reports/ReportEditor';
import { LoadState } from '@/components/ui/LoadState';
import { reportTexts } from '@/constants/texts/reports';
import { useItem } from '@/hooks/useItem';
import { myReportSource } from '@/store/reports/actions';
import { signedIn } from '../navigation/signedIn';
import { ReportFormScreen } from './ReportFormScreen';

export const EditReportScreen = signedIn<'reportEditor'>(function EditReport({ id, user }) {
  const state = useItem(myReportSource(user.id), id);
  // If it is deleted from another phone while she types, her text stays on screen.
  const [report, setReport] = useState(state.item);
  if (state.item && state.item !== report) setReport(state.item);
  return (
    <ReportFormScreen title={reportTexts.editTitle}>
      {(close) =>
        report ? <ReportEditor userId={user.id} report={report} onDone={close} /> : <LoadState of={state} />
      }
    </ReportFormScreen>
  );
});
