import type { ReactElement, ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { settings } from '@/constants/settings';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { greetingLine } from '@/lib/rules/dashboard/greeting';
import { weekdayAndDate } from '@/lib/rules/timeLabels';
import { firstScreenShown } from '@/store/activity';
import { dashboardRead, selectDashboardFreshness } from '@/store/content/dashboard';
import { load } from '@/store/reads/load';
import { LoadState } from '../ui/LoadState';
import { Page } from '../ui/Page';
import { Scroll } from '../ui/Scroll';
import { Tile } from '../ui/Tile';
import { AlertsBlock } from './AlertsBlock';
import { CountTiles } from './CountTiles';

/** By itself, all that the first frame holds: the alerts, and how old they are. */
export function Dashboard({ lowerBlocks, closing }: { lowerBlocks?: ReactNode; closing?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const freshness = useAppSelector(selectDashboardFreshness, shallowEqual);
  const isLargeText = useIsLargeText();
  const hasContent = freshness.checkedAt !== null;
  const refresh = (): Promise<boolean> => dispatch(load(dashboardRead));
  useAfterFrame(() => dispatch(firstScreenShown()), hasContent || freshness.problem !== null);

  return (
    <Page
      title={settings.townName}
      overline={useClock((now) => (isLargeText ? weekdayAndDate(now, now) : greetingLine(now)))}
      leading={!isLargeText && <Tile icon="map-pin" fill="brand" shape="round" />}
      onRefresh={refresh}
    >
      <Scroll onRefresh={refresh} keepsPlace={hasContent}>
        <LoadState
          of={{ ...freshness, refresh }}
          failedTitle={dashboardTexts.alerts.failed}
          offlineHelp={dashboardTexts.offlineHelp}
        />
        {hasContent && (
          <>
            {!isLargeText && <CountTiles />}
            <AlertsBlock />
            {isLargeText && <CountTiles />}
            {lowerBlocks}
          </>
        )}
        {closing}
      </Scroll>
    </Page>
  );
}
