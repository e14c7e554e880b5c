import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { alertTexts } from '@/constants/texts/alerts';
import { useAlertLabels } from '@/hooks/useAlertLabels';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { onOneLine } from '@/lib/rules/alerts/labels';
import { spoken } from '@/lib/rules/phrases';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';

/** Begins with "Resolved", so that its title is not taken for a warning. */
export const ResolvedRow = memo(function ResolvedRow({ alert }: { alert: AlertSummary }): ReactElement {
  const { start: resolved, area, note } = useAlertLabels(alert);
  return (
    <Row
      link={links.alert(alert.id)}
      label={spoken(resolved, area.isOwn && alertTexts.yourStreet, alert.title, area.whole, note?.text)}
      leading={<Tile icon="check-circle" fill="good" />}
      pills={
        <>
          <Pill text={resolved} fill="good" />
          {area.isOwn && <Pill text={alertTexts.yourStreet} fill="solid" />}
        </>
      }
      title={alert.title}
      caption={note ? undefined : area.short}
      note={note && onOneLine(note.text)}
    />
  );
});
