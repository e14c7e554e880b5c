import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { useAlertLabels } from '@/hooks/useAlertLabels';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { isNoteTimed, onOneLine, rowCaption, spokenAlert } from '@/lib/rules/alerts/labels';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import { AlertPills } from './AlertPills';
import { alertIcon, severityFill } from './look';
import { TimedNote } from './TimedNote';

/** `isListed` is for the Alerts tab, where every row has its type's icon and its status. */
type Props = { alert: AlertSummary; isListed?: boolean };

export const AlertRow = memo(function AlertRow({ alert, isListed }: Props): ReactElement {
  const labels = useAlertLabels(alert);
  const { note, isPlanned } = labels;
  return (
    <Row
      link={links.alert(alert.id)}
      label={spokenAlert(alert, labels)}
      leading={
        <Tile
          icon={isPlanned && !isListed ? 'calendar' : alertIcon(alert)}
          fill={isPlanned ? 'muted' : severityFill(alert)}
        />
      }
      pills={<AlertPills alert={alert} labels={labels} saysActive={isListed} />}
      title={alert.title}
      caption={rowCaption(labels)}
      note={note && (isNoteTimed(labels) ? <TimedNote note={note} /> : onOneLine(note.text))}
    />
  );
});
