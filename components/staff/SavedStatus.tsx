import type { ReactElement } from 'react';
import { staffTexts } from '@/constants/texts/staff';
import { useClock } from '@/hooks/useClock';
import type { Draft } from '@/lib/rules/staff/drafts';
import { isScheduled } from '@/lib/rules/staff/labels';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';

/** For a form without a status field, since a colleague may publish or archive the item while it is open. */
export function SavedStatus({ saved }: { saved: Draft }): ReactElement {
  const status = useClock((now) =>
    'opensAt' in saved && isScheduled(saved.status, saved.opensAt, now) ? 'scheduled' : saved.status,
  );
  return (
    <Card>
      <Fact icon="info" name={staffTexts.fields.status} text={staffTexts.statuses[status]} />
    </Card>
  );
}
