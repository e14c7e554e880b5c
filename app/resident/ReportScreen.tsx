import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ReportDetail } from '@/components/reports/ReportDetail';
import { Button } from '@/components/ui/Button';
import { DangerButton } from '@/components/ui/DangerButton';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppDispatch } from '@/hooks/useStore';
import { isLocked } from '@/lib/rules/reports/transitions';
import { deleteReport, myReportSource } from '@/store/reports/actions';
import { ItemScreen } from '../navigation/ItemScreen';
import { signedIn } from '../navigation/signedIn';

export const ReportScreen = signedIn<'report'>(function MyReport({ id, user }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return (
    <ItemScreen title={reportTexts.title} source={myReportSource(user.id)} id={id}>
      {(report) => (
        <>
          <ReportDetail report={report} />
          {!isLocked(report) && (
            <View className="gap-2">
              <Button
                look="outline"
                icon="edit-2"
                label={reportTexts.edit}
                onPress={() => openLink(links.reportEditor(id))}
              />
              <DangerButton
                label={reportTexts.delete}
                question={reportTexts.deletion}
                onConfirm={() =>
                  dispatch(deleteReport(user.id, report)).then(() => navigation.isFocused() && navigation.goBack())
                }
                doneText={reportTexts.deleted}
              />
            </View>
          )}
        </>
      )}
    </ItemScreen>
  );
});
