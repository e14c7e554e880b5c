import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { useClock } from '@/hooks/useClock';
import { useMark } from '@/hooks/useMark';
import { alertRevision, type Alert } from '@/lib/rules/alerts/alert';
import { alertTiming, spokenAlert } from '@/lib/rules/alerts/labels';
import { dotted } from '@/lib/rules/phrases';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import { AlertPills } from './AlertPills';
import { alertIcons, severityFill } from './look';

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const timing = useClock((now) => alertTiming(alert, now));
  const mark = useMark(alertRevision(alert));
  return (
    <Row
      link={links.alert(alert.id)}
      label={spokenAlert(alert, timing, mark)}
      leading={<Tile icon={alertIcons[alert.type]} fill={severityFill(alert)} />}
      pills={<AlertPills alert={alert} mark={mark} />}
      title={alert.title}
      caption={dotted(alert.area, timing)}
    />
  );
});
