import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { AlertsBlock } from '@/components/dashboard/AlertsBlock';
import { CountTiles } from '@/components/dashboard/CountTiles';
import { EventsBlock } from '@/components/dashboard/EventsBlock';
import { NewsBlock } from '@/components/dashboard/NewsBlock';
import { SurveysBlock } from '@/components/dashboard/SurveysBlock';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { Tile } from '@/components/ui/Tile';
import { settings } from '@/constants/settings';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { greetingLine } from '@/lib/rules/dashboard/greeting';
import { firstScreenShown } from '@/store/activity';
import { dashboardRead, selectDashboardFreshness } from '@/store/content/dashboard';
import { load } from '@/store/reads/load';

export function DashboardScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const freshness = useAppSelector(selectDashboardFreshness, shallowEqual);
  const isFirstScreenUp = useAppSelector((state) => state.activity.isFirstScreenUp);
  const isLargeText = useIsLargeText();
  const hasContent = freshness.checkedAt !== null;
  const hasAnswer = hasContent || freshness.problem !== null;
  const refresh = (): Promise<boolean> => dispatch(load(dashboardRead));

  // The alerts get a frame to themselves. The blocks below them, and the rest of the app, follow it.
  useAfterFrame(() => dispatch(firstScreenShown()), hasAnswer);

  return (
    <Page
      title={settings.townName}
      overline={useClock(greetingLine)}
      leading={!isLargeText && <Tile icon="map-pin" fill="brand" shape="round" />}
      onRefresh={refresh}
    >
      <Scroll onRefresh={refresh}>
        <LoadState
          of={{ ...freshness, refresh }}
          failedTitle={dashboardTexts.alerts.failed}
          offlineHelp={dashboardTexts.offlineHelp}
        />
        {hasContent && !isLargeText && <CountTiles />}
        {hasContent && <AlertsBlock />}
        {hasContent && isFirstScreenUp && (
          <>
            {isLargeText && <CountTiles />}
            <EventsBlock />
            <NewsBlock />
            <SurveysBlock />
          </>
        )}
        {hasAnswer && isFirstScreenUp && (
          <Card>
            <ReportPrompt />
          </Card>
        )}
      </Scroll>
    </Page>
  );
}
