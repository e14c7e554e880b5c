import { topicLook } from '@/components/topicLook';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Scroll } from '@/components/ui/Scroll';
import { Tile } from '@/components/ui/Tile';
import { links } from '@/constants/links';
import { moreTexts } from '@/constants/texts/more';
import { inboxTexts, staffTexts } from '@/constants/texts/staff';
import { topics } from '@/lib/rules/topics';
import { Screen } from '../navigation/Screen';
import { forStaff } from '../navigation/signedIn';

export const StaffScreen = forStaff<'staff'>(['editor', 'dispatcher'], function StaffHub({ user }) {
  return (
    <Screen title={staffTexts.title}>
      <Scroll>
        {user.role === 'editor' ? (
          <Card divided>
            {topics.map((topic) => (
              <Row
                key={topic}
                link={links.staffList(topic)}
                title={staffTexts.lists[topic]}
                leading={<Tile {...topicLook[topic]} />}
              />
            ))}
            <Row
              link={links.declarationEditor}
              title={moreTexts.declaration}
              leading={<Tile icon="eye" fill="brand" />}
            />
          </Card>
        ) : (
          <Card>
            <Row link={links.inbox} title={inboxTexts.title} leading={<Tile icon="inbox" fill="brand" />} />
          </Card>
        )}
      </Scroll>
    </Screen>
  );
});
