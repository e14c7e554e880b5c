import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useCollection } from '@/hooks/useCollection';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { alertTiming } from '@/lib/rules/alerts/labels';
import { justResolvedAlerts } from '@/lib/rules/alerts/listings';
import { listed } from '@/lib/rules/listing';
import { dotted, spoken } from '@/lib/rules/phrases';
import { alerts } from '@/store/alerts/slice';
import { resolvedAlertDismissed } from '@/store/seen/slice';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Touch } from '../ui/Touch';

/** An alert that this phone showed does not just vanish: for a day it says that it is over. */
export const ResolvedLines = memo(function ResolvedLines(): ReactElement[] {
  const dispatch = useAppDispatch();
  const shownIds = useAppSelector((state) => state.seen.shownAlerts);
  const lines = useCollection(alerts, (saved, now) =>
    listed(justResolvedAlerts, saved, now)
      .filter(({ id }) => shownIds.includes(id))
      .map((alert) => ({ id: alert.id, title: alert.title, text: dotted(alert.title, alertTiming(alert, now)) })),
  );
  return lines.map(({ id, title, text }) => (
    <View key={id} className="flex-row items-center rounded-button bg-field">
      <Touch link={links.alert(id)} label={spoken(text)} className="flex-1 justify-center py-2 pl-3.5">
        <IconLine icon="check-circle" text={text} colour="muted" />
      </Touch>
      <Button
        look="bare"
        icon="x"
        label={dashboardTexts.alerts.dismiss(title)}
        onPress={() => dispatch(resolvedAlertDismissed(id))}
      />
    </View>
  ));
});
