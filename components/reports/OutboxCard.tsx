import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { reportTexts } from '@/constants/texts/reports';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { failureText, refusalText } from '@/lib/rules/failureText';
import { dotted } from '@/lib/rules/phrases';
import { placeLabel } from '@/lib/rules/reports/labels';
import { GAVE_UP, type OutboxItem } from '@/lib/rules/reports/outbox';
import { sendReport } from '@/store/outbox/send';
import { itemDiscarded, itemRetried } from '@/store/outbox/slice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DangerButton } from '../ui/DangerButton';
import { ErrorLine } from '../ui/Field';
import { IconLine } from '../ui/IconLine';
import { Pills } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ReportPhotos } from './ReportPhotos';
import { OutboxPill } from './StatusPills';

export function OutboxCard({ item, onDiscarded }: { item: OutboxItem; onDiscarded?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { id, payload, failure } = item;

  async function sendNow(): Promise<void> {
    const problem = await dispatch(sendReport(id));
    // The card itself shows a refusal.
    if (problem && problem.kind !== 'refused') showToast(failureText(problem), 'warning');
  }

  function discard(): void {
    dispatch(itemDiscarded(item));
    onDiscarded?.();
  }

  return (
    <Card className="gap-2 p-3.5">
      <Pills>
        <OutboxPill item={item} />
      </Pills>
      <Text strong selectable>
        {dotted(reportTexts.categories[payload.category], placeLabel(payload))}
      </Text>
      <Text selectable>{payload.description}</Text>
      <ReportPhotos names={item.photos} />
      {failure === null ? (
        <IconLine icon="upload-cloud" colour="muted" text={reportTexts.queuedHelp} />
      ) : (
        <ErrorLine text={failure === GAVE_UP ? reportTexts.gaveUp : refusalText(failure)} />
      )}
      <View className="mt-1 gap-2">
        {failure === null ? (
          <Button look="outline" icon="send" label={reportTexts.sendNow} onPress={sendNow} />
        ) : (
          <Button look="outline" label={commonTexts.retry} onPress={() => dispatch(itemRetried(id))} />
        )}
        <DangerButton label={reportTexts.discard} question={reportTexts.discarding} onConfirm={discard} />
      </View>
    </Card>
  );
}
