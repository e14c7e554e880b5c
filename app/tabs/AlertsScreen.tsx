import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AlertRow } from '@/components/alerts/AlertRow';
import { IncompleteNotice } from '@/components/alerts/IncompleteNotice';
import { Chips } from '@/components/ui/Chips';
import { alertTexts } from '@/constants/texts/alerts';
import { commonTexts } from '@/constants/texts/common';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useClock } from '@/hooks/useClock';
import { useList } from '@/hooks/useList';
import { useNoAlertsLine } from '@/hooks/useNoAlertsLine';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import { useAppSelector } from '@/hooks/useStore';
import { rankAlerts } from '@/lib/rules/alerts/ranking';
import { alertLists } from '@/store/alerts/sources';
import { selectStreets } from '@/store/streets/slice';
import { ListScreen } from '../navigation/ListScreen';

export function AlertsScreen(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof alertLists>('current');
  const isCurrent = segment === 'current';
  const list = useList(alertLists[segment]);
  const streets = useAppSelector(selectStreets);
  const items = useClock((now) => (isCurrent ? rankAlerts(list.items, streets, now) : list.items));
  const noAlerts = useNoAlertsLine(list);
  useShownAlerts(isCurrent ? items : []);
  return (
    <ListScreen
      title={commonTexts.tabs.alerts}
      list={{ ...list, items }}
      renderRow={(alert) => <AlertRow alert={alert} isListed />}
      empty={{
        icon: noAlerts.isCertain ? 'check-circle' : 'clock',
        title: isCurrent ? noAlerts.text : alertTexts.noneResolved,
      }}
      failedTitle={dashboardTexts.alerts.failed}
      header={
        <View className="mb-1 gap-3">
          <Chips
            label={alertTexts.segmentsLabel}
            options={alertTexts.segments}
            value={segment}
            onChange={setSegment}
            stretch
          />
          {isCurrent && <IncompleteNotice />}
        </View>
      }
    />
  );
}
