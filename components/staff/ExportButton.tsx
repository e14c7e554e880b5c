import type { ReactElement } from 'react';
import { exportTexts } from '@/constants/texts/staff';
import { useShowToast } from '@/hooks/useShowToast';
import { exportCsv } from '@/lib/device/csvFile';
import { logError } from '@/lib/device/log';
import { fetchResults } from '@/lib/queries/responses';
import { fetchAllComments } from '@/lib/queries/staff';
import { refuse } from '@/lib/rules/failure';
import { failureText } from '@/lib/rules/failureText';
import { resultsCsv } from '@/lib/rules/staff/resultsCsv';
import type { Survey } from '@/lib/rules/surveys/survey';
import { Button } from '../ui/Button';

export function ExportButton({ userId, survey }: { userId: string; survey: Survey }): ReactElement {
  const showToast = useShowToast();

  async function exportResults(): Promise<void> {
    try {
      const comments = await fetchAllComments(userId, survey.id);
      const results = (await fetchResults(survey.id, userId)).items[0] ?? refuse('gone');
      await exportCsv(exportTexts.fileName, resultsCsv(survey.questions, results, comments));
    } catch (error) {
      logError('export results', error);
      showToast(exportTexts.failed(failureText(error)), 'warning');
    }
  }

  return <Button look="outline" icon="download" label={exportTexts.action} onPress={exportResults} />;
}
