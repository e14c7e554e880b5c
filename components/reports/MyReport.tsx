import type { ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useClearMark } from '@/hooks/useClearMark';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { reportRevision } from '@/lib/rules/reports/news';
import type { Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { selectDraft } from '@/store/drafts/actions';
import { deleteReport } from '@/store/outbox/changes';
import { Button } from '../ui/Button';
import { DangerButton } from '../ui/DangerButton';
import { ReportDetail } from './ReportDetail';

type Props = { userId: string; report: Report; onDeleted: () => void };

export function MyReport({ userId, report, onDeleted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const editor = links.reportEditor(report.id);
  const hasDraft = useAppSelector((state) => selectDraft(state, editor) !== undefined);
  useClearMark(reportRevision(report));
  return (
    <>
      <ReportDetail report={report} />
      <View className="gap-2">
        {(hasDraft || !isLocked(report)) && (
          <Button
            look="outline"
            icon="edit-2"
            label={hasDraft ? reportTexts.unsavedEdit : reportTexts.edit}
            onPress={() => openLink(editor)}
          />
        )}
        {!isLocked(report) && (
          <DangerButton
            label={reportTexts.delete}
            question={reportTexts.deletion}
            onConfirm={() => dispatch(deleteReport(userId, report)).then(onDeleted)}
            doneText={reportTexts.deleted}
          />
        )}
      </View>
    </>
  );
}
