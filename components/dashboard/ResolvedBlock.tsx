import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectAllClears } from '@/store/dashboard/alertGroups';
import { allClearsDismissed } from '@/store/seen/slice';
import { ResolvedRow } from '../alerts/ResolvedRow';
import { Contained } from '../ui/Contained';
import { Section } from '../ui/Section';
import { FoldedCard } from './FoldedCard';

const texts = dashboardTexts.alerts;

export const ResolvedBlock = memo(function ResolvedBlock(): ReactElement | null {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectAllClears, isEqual);
  if (rows.length === 0) return null;
  const dismiss = (): unknown => dispatch(allClearsDismissed(rows.map(({ alert }) => alert.id)));
  return (
    <Section title={texts.resolved(rows.length)} all={{ label: texts.dismiss(rows.length), onPress: dismiss }}>
      <Contained>
        <FoldedCard rows={rows} Row={ResolvedRow} />
      </Contained>
    </Section>
  );
});
