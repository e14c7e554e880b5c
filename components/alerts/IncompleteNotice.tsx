import type { ReactElement } from 'react';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAppSelector } from '@/hooks/useStore';
import { selectAreAlertsIncomplete } from '@/store/dashboard/selectors';
import { Callout } from '../ui/Callout';

export const IncompleteNotice = (): ReactElement | null =>
  useAppSelector(selectAreAlertsIncomplete) ? (
    <Callout icon="alert-circle" tone="warning" text={dashboardTexts.alerts.incomplete} />
  ) : null;
