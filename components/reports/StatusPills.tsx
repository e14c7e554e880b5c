import type { ReactElement } from 'react';
import { reportTexts } from '@/constants/texts/reports';
import type { OutboxItem } from '@/lib/rules/reports/outbox';
import type { Report } from '@/lib/rules/reports/report';
import { Pill } from '../ui/Pill';
import { reportStatusTones } from './look';

export const StatusPill = ({ status }: { status: Report['status'] }): ReactElement => (
  <Pill text={reportTexts.statuses[status]} fill={reportStatusTones[status]} />
);

export const OutboxPill = ({ item }: { item: OutboxItem }): ReactElement =>
  item.failure === null ? (
    <Pill text={reportTexts.queued} fill="warning" />
  ) : (
    <Pill text={reportTexts.notSent} fill="critical" />
  );
