import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { settings } from '@/constants/settings';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { greetingLine } from '@/lib/rules/dashboard/greeting';
import { weekdayAndDate } from '@/lib/rules/timeLabels';
import { dashboardRead } from '@/store/dashboard/read';
import { selectDashboardFreshness } from '@/store/dashboard/selectors';
import { load } from '@/store/core/reads/load';
import { ReportPrompt } from '../reports/ReportPrompt';
import { Card } from '../ui/Card';
import { LoadState } from '../ui/LoadState';
import { Page } from '../ui/Page';
import { Scroll } from '../ui/Scroll';
import { Tile } from '../ui/Tile';
import { AlertsBlock } from './AlertsBlock';
import { CountTiles } from './CountTiles';
import { EventsBlock } from './EventsBlock';
import { NewsBlock } from './NewsBlock';
import { SurveysBlock } from './SurveysBlock';

// Apart from the page, since every refresh changes the time and nothing else need be drawn again.
function Status({ refresh }: { refresh: () => Promise<boolean> }): ReactElement {
  const freshness = useAppSelector(selectDashboardFreshness, shallowEqual);
  return (
    <LoadState
      of={{ ...freshness, refresh }}
      failedTitle={dashboardTexts.alerts.failed}
      offlineHelp={dashboardTexts.offlineHelp}
    />
  );
}

export function Dashboard(): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const hasContent = useAppSelector((state) => selectDashboardFreshness(state).checkedAt !== null);
  const refresh = (): Promise<boolean> => dispatch(load(dashboardRead));

  return (
    <Page
      title={settings.townName}
      overline={useClock((now) => (isLargeText ? weekdayAndDate(now, now) : greetingLine(now)))}
      leading={!isLargeText && <Tile icon="map-pin" fill="brand" shape="round" />}
      onRefresh={refresh}
    >
      <Scroll onRefresh={refresh} keepsPlace={hasContent}>
        <Status refresh={refresh} />
        {hasContent && (
          <>
            {!isLargeText && <CountTiles />}
            <AlertsBlock />
            {isLargeText && <CountTiles />}
            <EventsBlock />
            <NewsBlock />
            <SurveysBlock />
          </>
        )}
        <Card>
          <ReportPrompt />
        </Card>
      </Scroll>
    </Page>
  );
}
