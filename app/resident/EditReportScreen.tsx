import { ReportEditor } from '@/components/reports/ReportEditor';
import { LoadState } from '@/components/ui/LoadState';
import { reportTexts } from '@/constants/texts/reports';
import { useItem } from '@/hooks/useItem';
import { myReportSource } from '@/store/reports/actions';
import { FormScreen } from '../navigation/FormScreen';
import { signedIn } from '../navigation/signedIn';

export const EditReportScreen = signedIn<'reportEditor'>(function EditReport({ id, user }) {
  const state = useItem(myReportSource(user.id), id);
  return (
    <FormScreen title={reportTexts.editTitle}>
      {(close) =>
        state.item ? <ReportEditor userId={user.id} report={state.item} onDone={close} /> : <LoadState of={state} />
      }
    </FormScreen>
  );
});
