import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { reportTexts } from '@/constants/texts/reports';
import { useAppDispatch } from '@/hooks/useStore';
import { refusalText } from '@/lib/rules/failureText';
import { dotted } from '@/lib/rules/phrases';
import { GAVE_UP, type OutboxItem } from '@/lib/rules/reports/outbox';
import { itemDiscarded, itemRetried } from '@/store/outbox/slice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DangerButton } from '../ui/DangerButton';
import { ErrorLine } from '../ui/Field';
import { IconLine } from '../ui/IconLine';
import { Pill, Pills } from '../ui/Pill';
import { Text } from '../ui/Text';

export function OutboxCard({ item }: { item: OutboxItem }): ReactElement {
  const dispatch = useAppDispatch();
  const { payload, failure } = item;
  return (
    <Card className="gap-2 p-3.5">
      <Pills>
        {failure === null ? (
          <Pill text={reportTexts.queued} fill="warning" />
        ) : (
          <Pill text={reportTexts.notSent} fill="critical" />
        )}
      </Pills>
      <Text strong selectable>
        {dotted(reportTexts.categories[payload.category], payload.address)}
      </Text>
      <Text selectable>{payload.description}</Text>
      {failure === null ? (
        <IconLine icon="upload-cloud" colour="muted" text={reportTexts.queuedHelp} />
      ) : (
        <>
          <ErrorLine text={failure === GAVE_UP ? reportTexts.gaveUp : refusalText(failure)} />
          <Button look="outline" label={commonTexts.retry} onPress={() => dispatch(itemRetried(item.id))} />
          <DangerButton
            label={reportTexts.discard}
            question={reportTexts.discarding}
            onConfirm={() => dispatch(itemDiscarded(item))}
          />
        </>
      )}
    </Card>
  );
}
