import { useEffect, type ReactElement } from 'react';
import { reportTexts } from '@/constants/texts/reports';
import { useAppSelector } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { selectUserId } from '@/store/account/slice';
import { selectOutboxOf } from '@/store/outbox/slice';
import { Notice } from '../ui/Notice';
import { OutboxCard } from './OutboxCard';

/** Follows a submitted report from the outbox to its number. */
export function Receipt({ id }: { id: string }): ReactElement | undefined {
  const report = useAppSelector((state) => state.reports.items[id]);
  const item = useAppSelector((state) => selectOutboxOf(state, selectUserId(state)).find((queued) => queued.id === id));
  const title = report ? reportTexts.filed(report.number) : reportTexts.queuedTitle;
  useEffect(() => announce(title), [title]);

  if (report)
    return <Notice icon="check-circle" tone="good" title={title} help={reportTexts.filedHelp(report.department)} />;
  if (item?.failure === null)
    return <Notice icon="upload-cloud" tone="warning" title={title} help={reportTexts.queuedHelp} />;
  return item && <OutboxCard item={item} />;
}
