import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { OutboxCard } from '@/components/reports/OutboxCard';
import { MyReportRow } from '@/components/reports/ReportRow';
import { Button } from '@/components/ui/Button';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useList } from '@/hooks/useList';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectOutboxOf } from '@/store/outbox/slice';
import { followOwnReports } from '@/store/push/subscriptions';
import { myReportList } from '@/store/reports/actions';
import { ListScreen } from '../navigation/ListScreen';
import { signedIn } from '../navigation/signedIn';

export const ReportsScreen = signedIn<'reports'>(function MyReports({ user }) {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const list = useList(myReportList(user.id));
  const unsent = useAppSelector((state) => selectOutboxOf(state, user.id), shallowEqual);
  useEffect(() => void dispatch(followOwnReports()), [dispatch]);
  return (
    <ListScreen
      title={reportTexts.listTitle}
      list={list}
      renderRow={(report) => <MyReportRow report={report} />}
      empty={unsent.length === 0 && { icon: 'inbox', title: reportTexts.none, help: reportTexts.noneHelp }}
      header={
        <>
          <Button icon="camera" label={reportTexts.newTitle} onPress={() => openLink(links.newReport)} />
          {unsent.map((item) => (
            <OutboxCard key={item.id} item={item} />
          ))}
        </>
      }
    />
  );
});
