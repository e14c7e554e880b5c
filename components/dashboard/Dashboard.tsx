import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { settings } from '@/constants/settings';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAlertsInView } from '@/hooks/useAlertsInView';
import { useClock } from '@/hooks/useClock';
import { useIsInView } from '@/hooks/useIsInView';
import { useIsLargeText } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { greetingLine } from '@/lib/rules/dashboard/greeting';
import { weekdayAndDate } from '@/lib/rules/timeLabels';
import { selectArrangedAlerts } from '@/store/dashboard/alertGroups';
import { dashboardRead } from '@/store/dashboard/read';
import { selectDashboardFreshness } from '@/store/dashboard/selectors';
import { loadOnRequest } from '@/store/core/reads/load';
import { ReportPrompt } from '../reports/ReportPrompt';
import { YourReports } from '../reports/YourReports';
import { Card } from '../ui/Card';
import { LoadState } from '../ui/LoadState';
import { Page } from '../ui/Page';
import { Scroll } from '../ui/Scroll';
import { Tile } from '../ui/Tile';
import { AlertsBlock } from './AlertsBlock';
import { CountTiles } from './CountTiles';
import { EventsBlock } from './EventsBlock';
import { Invitation } from './Invitation';
import { NewsBlock } from './NewsBlock';
import { ResolvedBlock } from './ResolvedBlock';
import { SurveysBlock } from './SurveysBlock';
import { useSeenAlerts } from './useSeenAlerts';

// Up to here the page scrolls back to show what arrives at its top.
const NEAR_TOP = 16;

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
  const areAlertsFirst = useAppSelector((state) => selectArrangedAlerts(state).urgent.length > 0) || isLargeText;
  const refresh = (): Promise<boolean> => dispatch(loadOnRequest(dashboardRead));

  const [isAtTop, setIsAtTop] = useState(true);
  const isInView = useIsInView();
  useAlertsInView(isInView && isAtTop);
  useSeenAlerts(isInView, isAtTop);

  return (
    <Page
      title={settings.townName}
      overline={useClock((now) => (isLargeText ? weekdayAndDate(now, now) : greetingLine(now)))}
      leading={!isLargeText && <Tile icon="map-pin" fill="brand" shape="round" />}
      onRefresh={refresh}
    >
      <Scroll
        onRefresh={refresh}
        keepsPlace={hasContent}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= NEAR_TOP)}
      >
        <Status refresh={refresh} />
        {hasContent && (
          <>
            {!areAlertsFirst && <CountTiles />}
            <AlertsBlock />
            <ResolvedBlock />
            {areAlertsFirst && <CountTiles />}
          </>
        )}
        <YourReports />
        {hasContent && (
          <>
            <Invitation />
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
