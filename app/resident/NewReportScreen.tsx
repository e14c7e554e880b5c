import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NewReport } from '@/components/reports/NewReport';
import { reportTexts } from '@/constants/texts/reports';
import { ReportFormScreen } from './ReportFormScreen';

export function NewReportScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ReportFormScreen title={reportTexts.newTitle}>
      {() => <NewReport onDone={() => navigation.dispatch(StackActions.popTo('reports'))} />}
    </ReportFormScreen>
  );
}
