import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useNoAlertsLine } from '@/hooks/useNoAlertsLine';
import { useAppSelector } from '@/hooks/useStore';
import { selectArrangedAlerts } from '@/store/dashboard/alertGroups';
import { selectCount, selectDashboardFreshness } from '@/store/dashboard/selectors';
import { AlertRow } from '../alerts/AlertRow';
import { CriticalAlertCard } from '../alerts/CriticalAlertCard';
import { IncompleteNotice } from '../alerts/IncompleteNotice';
import { Contained } from '../ui/Contained';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';
import { Block } from './Block';
import { FoldedCard, LastRow } from './FoldedCard';

const texts = dashboardTexts.alerts;

function NoAlerts(): ReactElement {
  const { text, isCertain } = useNoAlertsLine(useAppSelector(selectDashboardFreshness, shallowEqual));
  return isCertain ? <Fact icon="check-circle" tone="good" text={text} /> : <Fact icon="clock" text={text} />;
}

export const AlertsBlock = memo(function AlertsBlock(): ReactElement {
  const { urgent, live, planned } = useAppSelector(selectArrangedAlerts, isEqual);
  const held = urgent.length + live.length + planned.length;
  const total = useAppSelector((state) => Math.max(held, selectCount(state, 'alerts') ?? 0));
  const hasLive = held > planned.length;
  const plannedCard = planned.length > 0 && <FoldedCard rows={planned} Row={AlertRow} />;

  return (
    <>
      <Block
        topic="alerts"
        title={urgent.length > 0 ? texts.heading(total, urgent.length) : undefined}
        isEmpty={held === 0}
        emptyLine={<NoAlerts />}
      >
        <IncompleteNotice />
        {urgent.map((alert) => (
          <CriticalAlertCard key={alert.id} alert={alert} />
        ))}
        {live.length > 0 && <FoldedCard rows={live} Row={AlertRow} />}
        {!hasLive && plannedCard}
        {total > held && <LastRow text={texts.notShown(total - held)} link={links.alerts} />}
      </Block>
      {hasLive && plannedCard && (
        <Section title={texts.planned}>
          <Contained>{plannedCard}</Contained>
        </Section>
      )}
    </>
  );
});
