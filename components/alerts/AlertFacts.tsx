import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { useAppSelector } from '@/hooks/useStore';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { splitAtOwnStreets } from '@/lib/rules/streets/matching';
import { fullMoment } from '@/lib/rules/timeLabels';
import { selectStreets } from '@/store/streets/slice';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { LinkedText } from '../ui/LinkedText';

const { facts } = alertTexts;

const withOwnStreetsBold = (area: string, streets: string[]): ReactElement => (
  <>
    {splitAtOwnStreets(area, streets).map((part, index) => (
      <LinkedText key={index} text={part} strong={index % 2 === 1} />
    ))}
  </>
);

/** The whole area, and the dates in full. */
export function AlertFacts({ alert }: { alert: AlertSummary }): ReactElement {
  const { area, startsAt, expectedEndAt, resolvedAt } = alert;
  const streets = useAppSelector(selectStreets);
  return (
    <Card divided>
      <Fact
        icon="map-pin"
        name={facts.area}
        text={streets.length > 0 ? withOwnStreetsBold(area, streets) : area}
        isLinked
      />
      <Fact icon="clock" name={facts.start} text={fullMoment(startsAt)} />
      {resolvedAt === null ? (
        <Fact
          icon="flag"
          name={facts.end}
          text={expectedEndAt === null ? alertTexts.endUnknown : fullMoment(expectedEndAt)}
        />
      ) : (
        <Fact icon="check-circle" tone="good" name={facts.resolved} text={fullMoment(resolvedAt)} />
      )}
    </Card>
  );
}
