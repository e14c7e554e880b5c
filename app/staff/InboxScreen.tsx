import { useState } from 'react';
import { InboxFilters } from '@/components/reports/InboxFilters';
import { ReportRow } from '@/components/reports/ReportRow';
import { Text } from '@/components/ui/Text';
import { links } from '@/constants/links';
import { inboxTexts } from '@/constants/texts/inbox';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import type { InboxFilter } from '@/lib/rules/reports/listings';
import { inboxList, openCountRead } from '@/store/reports/inbox';
import { ListScreen } from '../navigation/ListScreen';
import { forStaff } from '../navigation/signedIn';

export const InboxScreen = forStaff<'inbox'>(['dispatcher'], function Inbox({ user }) {
  const [filter, setFilter] = useState<InboxFilter>({});
  const openCount = useAppSelector((state) => state.openReportCount);
  const count = useRead(openCountRead(user.id));
  const list = useList(inboxList(user.id, filter));
  return (
    <ListScreen
      title={inboxTexts.title}
      list={{ ...list, refresh: () => Promise.all([list.refresh(), count.refresh()]) }}
      renderRow={(report) => <ReportRow report={report} link={links.inboxReport(report.id)} />}
      empty={
        filter.search || filter.status
          ? { icon: 'search', title: inboxTexts.noneFound, help: inboxTexts.noneFoundHelp }
          : { icon: 'inbox', title: inboxTexts.none }
      }
      header={
        <>
          {/* Its line is kept while it loads, so nothing moves under her thumb. */}
          <Text size="subtitle" strong>
            {openCount === null ? ' ' : inboxTexts.openCount(openCount)}
          </Text>
          <InboxFilters filter={filter} onChange={setFilter} />
        </>
      }
    />
  );
});
