import { useState, type ComponentType, type ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAppSelector } from '@/hooks/useStore';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import type { FoldedRow } from '@/lib/rules/alerts/ranking';
import { markOf } from '@/lib/rules/marks';
import { dotted, spoken } from '@/lib/rules/phrases';
import { alertRevision } from '@/lib/rules/revisions';
import type { RootState } from '@/store/types';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touch, type Action } from '../ui/Touch';

const texts = dashboardTexts.alerts;

export const LastRow = ({ text, ...props }: Action & { text: string; 'aria-expanded'?: boolean }): ReactElement => (
  <Touch {...props} label={spoken(text)} className="justify-center p-3">
    <Text size="caption" colour="brand" strong className="text-center">
      {text}
    </Text>
  </Touch>
);

/** "2 new, 1 updated". That an alert is resolved is all its news, so those are not counted. */
function selectMarksSummary(state: RootState, folded: FoldedRow[]): string {
  const marks = folded.map(({ alert }) => alert.status !== 'resolved' && markOf(alertRevision(alert), state.seen));
  return Object.entries(commonTexts.marks)
    .flatMap(([mark, name]) => {
      const count = marks.filter((one) => one === mark).length;
      return count > 0 ? texts.marked(count, name) : [];
    })
    .join(', ');
}

type FoldProps = { folded: FoldedRow[]; isUnfolded: boolean; onPress: () => void };

function Fold({ folded, isUnfolded, onPress }: FoldProps): ReactElement {
  const text = useAppSelector((state) =>
    isUnfolded ? texts.showFewer : dotted(texts.showMore(folded.length), selectMarksSummary(state, folded)),
  );
  return <LastRow text={text} aria-expanded={isUnfolded} onPress={onPress} />;
}

type Props = { rows: FoldedRow[]; Row: ComponentType<{ alert: AlertSummary }> };

export function FoldedCard({ rows, Row }: Props): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const folded = rows.filter(({ isFolded }) => isFolded);
  return (
    <Card divided>
      {rows.map(({ alert, isFolded }) => (isUnfolded || !isFolded) && <Row key={alert.id} alert={alert} />)}
      {folded.length > 0 && <Fold folded={folded} isUnfolded={isUnfolded} onPress={() => setIsUnfolded(!isUnfolded)} />}
    </Card>
  );
}
