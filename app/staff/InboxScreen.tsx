import { ReportRow } from '@/components/reports/ReportRow';
import { links } from '@/constants/links';
import { inboxTexts } from '@/constants/texts/staff';
import { useChainedLists } from '@/hooks/useList';
import { inboxList } from '@/store/reports/inbox';
import { ListScreen } from '../navigation/ListScreen';
import { forStaff } from '../navigation/signedIn';

export const InboxScreen = forStaff<'inbox'>(['dispatcher'], function Inbox({ user }) {
  return (
    <ListScreen
      title={inboxTexts.title}
      list={useChainedLists(inboxList(user.id, 'open'), inboxList(user.id, 'closed'))}
      renderRow={(report) => <ReportRow report={report} link={links.inboxReport(report.id)} />}
      empty={{ icon: 'inbox', title: inboxTexts.none }}
    />
  );
});
