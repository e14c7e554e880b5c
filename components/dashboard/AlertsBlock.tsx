import { memo, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useCollection } from '@/hooks/useCollection';
import { useNoAlertsLine } from '@/hooks/useNoAlertsLine';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import { useAppSelector } from '@/hooks/useStore';
import { currentAlerts } from '@/lib/rules/alerts/listings';
import { foldAlerts, rankAlerts } from '@/lib/rules/alerts/ranking';
import { listed } from '@/lib/rules/listing';
import { alerts } from '@/store/alerts/slice';
import { selectAreAlertsIncomplete, selectCount, selectDashboardFreshness } from '@/store/dashboard/selectors';
import { AlertRow } from '../alerts/AlertRow';
import { CriticalAlertCard } from '../alerts/CriticalAlertCard';
import { Callout } from '../ui/Callout';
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

export const AlertsBlock = memo(function AlertsBlock(): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isIncomplete = useAppSelector(selectAreAlertsIncomplete);
  const ranked = useCollection(alerts, (saved, now) => rankAlerts(listed(currentAlerts, saved, now), now));
  const notHeld = useAppSelector((state) => selectCount(state, 'alerts') ?? 0) - ranked.length;
  const { critical, others, folded } = foldAlerts(ranked);
  const rows = isUnfolded ? [...others, ...folded] : others;
  useShownAlerts([...critical, ...rows]);

  return (
    <Block topic="alerts" isEmpty={ranked.length === 0} emptyLine={<NoAlerts />}>
      {isIncomplete && <Callout icon="alert-circle" tone="warning" text={texts.incomplete} />}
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
              onPress={() => setIsUnfolded(!isUnfolded)}
            />
          )}
        </Card>
      )}
      {notHeld > 0 && <LastRow label={texts.notShown(notHeld)} link={links.alerts} />}
      <ResolvedLines />
    </Block>
  );
});
