import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useSaved } from '@/hooks/useSaved';
import { useNoAlertsLine } from '@/hooks/useNoAlertsLine';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { currentAlerts } from '@/lib/rules/alerts/listings';
import { foldAlerts, mostUrgent, rankAlerts } from '@/lib/rules/alerts/ranking';
import { listed } from '@/lib/rules/listing';
import { alertsFoldToggled } from '@/store/activity';
import { alerts } from '@/store/content/collections';
import { selectCount, selectDashboardFreshness } from '@/store/content/dashboard';
import { AlertRow } from '../alerts/AlertRow';
import { CriticalAlertCard } from '../alerts/CriticalAlertCard';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';
import { Touch, type Action } from '../ui/Touch';
import { Block } from './Block';
import { ResolvedLines } from './ResolvedLines';

const texts = dashboardTexts.alerts;

function NoAlerts(): ReactElement {
  const { text, isCertain } = useNoAlertsLine(useAppSelector(selectDashboardFreshness, shallowEqual));
  return isCertain ? <Fact icon="check-circle" tone="good" text={text} /> : <Fact icon="clock" text={text} />;
}

const LastRow = (props: Action & { label: string; 'aria-expanded'?: boolean }): ReactElement => (
  <Touch {...props} className="justify-center p-3">
    <Text size="caption" colour="brand" strong className="text-center">
      {props.label}
    </Text>
  </Touch>
);

export const AlertsBlock = memo(function AlertsBlock({ isWhole }: { isWhole: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const isUnfolded = useAppSelector((state) => state.activity.areAlertsUnfolded);
  const ranked = useSaved(alerts, (saved, now) => rankAlerts(listed(currentAlerts, saved, now), now));
  const notHeld = useAppSelector((state) => selectCount(state, 'alerts') ?? 0) - ranked.length;
  const { critical, others, folded } = foldAlerts(isWhole ? ranked : mostUrgent(ranked));
  const rows = isUnfolded ? [...others, ...folded] : others;
  useShownAlerts(isWhole ? [...critical, ...rows] : []);

  return (
    <Block topic="alerts" isEmpty={ranked.length === 0} emptyLine={<NoAlerts />}>
      {critical.map((alert) => (
        <CriticalAlertCard key={alert.id} alert={alert} />
      ))}
      {rows.length > 0 && (
        <Card divided>
          {rows.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
          {folded.length > 0 && (
            <LastRow
              label={isUnfolded ? texts.showFewer : texts.showMore(folded.length)}
              aria-expanded={isUnfolded}
              onPress={() => void dispatch(alertsFoldToggled())}
            />
          )}
        </Card>
      )}
      {notHeld > 0 && <LastRow label={texts.notShown(notHeld)} link={links.alerts} />}
      <ResolvedLines />
    </Block>
  );
});
