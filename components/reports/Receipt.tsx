import { useEffect, type ReactElement } from 'react';
import { reportTexts } from '@/constants/texts/reports';
import { useItem } from '@/hooks/useItem';
import { useAppSelector } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import type { Report } from '@/lib/rules/reports/report';
import { myReportSource } from '@/store/reports/actions';
import { Button } from '../ui/Button';
import { LoadState } from '../ui/LoadState';
import { Notice } from '../ui/Notice';
import { OutboxCard } from './OutboxCard';

function Outcome({ report }: { report?: Report }): ReactElement {
  const title = report ? reportTexts.filed(report.number) : reportTexts.queuedTitle;
  useEffect(() => announce(title), [title]);
  return report ? (
    <Notice icon="check-circle" tone="good" title={title} help={reportTexts.filedHelp(report.department)} />
  ) : (
    <Notice icon="upload-cloud" tone="warning" title={title} help={reportTexts.queuedHelp} />
  );
}

type Props = { id: string; ownerId: string };

/** Another browser tab may have sent or discarded it, so the server is asked. */
function LeftTheOutbox({ id, ownerId }: Props): ReactElement {
  return <LoadState of={useItem(myReportSource(ownerId), id)} />;
}

/** Follows a submitted report from the outbox to its number. */
export function Receipt({ id, ownerId, onDone }: Props & { onDone: () => void }): ReactElement {
  const report = useAppSelector((state) => state.reports.items[id]);
  const item = useAppSelector((state) => state.outbox.items.find((queued) => queued.id === id));
  return (
    <>
      {(report || item?.failure === null) && <Outcome report={report} />}
      {!report && !!item?.failure && <OutboxCard item={item} onDiscarded={onDone} />}
      {!report && !item && <LeftTheOutbox id={id} ownerId={ownerId} />}
      <Button label={reportTexts.listTitle} onPress={onDone} />
    </>
  );
}
