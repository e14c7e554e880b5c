import type { PropsWithChildren, ReactElement } from 'react';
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
import { selectIsDashboardRestored } from '@/store/state';
import { LoadState } from '../ui/LoadState';
import { Page } from '../ui/Page';
import { Scroll, type ScrollTies } from '../ui/Scroll';
import { Tile } from '../ui/Tile';
import { AlertsBlock } from './AlertsBlock';
import { CountTiles } from './CountTiles';
import { EventsBlock } from './EventsBlock';
import { NewsBlock } from './NewsBlock';
import { SurveysBlock } from './SurveysBlock';

// Apart from the page, since every refresh changes the time and nothing else need be drawn again.
function Status({ refresh }: { refresh: () => Promise<boolean> }): ReactElement {
  const dispatch = useAppDispatch();
  const freshness = useAppSelector(selectDashboardFreshness, shallowEqual);
  useAfterFrame(() => dispatch(firstScreenShown()), freshness.checkedAt !== null || freshness.problem !== null);
  return (
    <LoadState
      of={{ ...freshness, refresh }}
      failedTitle={dashboardTexts.alerts.failed}
      offlineHelp={dashboardTexts.offlineHelp}
    />
  );
}

/** The first frame holds the most urgent alerts, and how old they are. The next one holds the rest. */
export function Dashboard({ scrollTies, children }: PropsWithChildren<{ scrollTies: ScrollTies }>): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const isWhole = useAppSelector((state) => state.activity.isFirstScreenUp && selectIsDashboardRestored(state));
  const hasContent = useAppSelector((state) => selectDashboardFreshness(state).checkedAt !== null);
  const refresh = (): Promise<boolean> => dispatch(load(dashboardRead));

  return (
    <Page
      title={settings.townName}
      overline={useClock((now) => (isLargeText ? weekdayAndDate(now, now) : greetingLine(now)))}
      leading={!isLargeText && <Tile icon="map-pin" fill="brand" shape="round" />}
      onRefresh={refresh}
    >
      <Scroll ties={scrollTies} onRefresh={refresh} keepsPlace={hasContent}>
        <Status refresh={refresh} />
        {hasContent && (
          <>
            {!isLargeText && <CountTiles isFilled={isWhole} />}
            <AlertsBlock isWhole={isWhole} />
            {isLargeText && <CountTiles isFilled={isWhole} />}
            {isWhole && (
              <>
                <EventsBlock />
                <NewsBlock />
                <SurveysBlock />
              </>
            )}
          </>
        )}
        {children}
      </Scroll>
    </Page>
  );
}
