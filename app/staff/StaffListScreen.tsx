import { StaffRow } from '@/components/staff/StaffRow';
import { topicLook } from '@/components/topicLook';
import { Button } from '@/components/ui/Button';
import { links } from '@/constants/links';
import { staffTexts } from '@/constants/texts/staff';
import { useChainedLists } from '@/hooks/useList';
import { useOpenLink } from '@/hooks/useOpenLink';
import { staffLists } from '@/store/staff/editor';
import { ListScreen } from '../navigation/ListScreen';
import { forStaff } from '../navigation/signedIn';

export const StaffListScreen = forStaff<'staffList'>(['editor'], function StaffList({ topic, user }) {
  const openLink = useOpenLink();
  return (
    <ListScreen
      title={staffTexts.lists[topic]}
      list={useChainedLists(...staffLists(user.id, topic))}
      renderRow={(item) => <StaffRow item={item} />}
      empty={{ icon: topicLook[topic].icon, title: staffTexts.none }}
      header={
        <Button icon="plus" label={staffTexts.create[topic]} onPress={() => openLink(links.staffCreator(topic))} />
      }
    />
  );
});
