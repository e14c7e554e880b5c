import { useNavigation } from '@react-navigation/native';
import { MyReport } from '@/components/reports/MyReport';
import { reportTexts } from '@/constants/texts/reports';
import { myReportSource } from '@/store/reports/actions';
import { ItemScreen } from '../navigation/ItemScreen';
import { signedIn } from '../navigation/signedIn';

export const ReportScreen = signedIn<'report'>(function OwnReport({ id, user }) {
  const navigation = useNavigation();
  return (
    <ItemScreen title={reportTexts.title} source={myReportSource(user.id)} id={id}>
      {(report) => (
        <MyReport userId={user.id} report={report} onDeleted={() => navigation.isFocused() && navigation.goBack()} />
      )}
    </ItemScreen>
  );
});
