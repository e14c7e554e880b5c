import { topicLook } from '@/components/topicLook';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Scroll } from '@/components/ui/Scroll';
import { Tile } from '@/components/ui/Tile';
import { links } from '@/constants/links';
import { inboxTexts } from '@/constants/texts/inbox';
import { pageTexts } from '@/constants/texts/pages';
import { staffTexts } from '@/constants/texts/staff';
import { topics } from '@/lib/rules/topics';
import { Screen } from '../navigation/Screen';
import { forStaff } from '../navigation/signedIn';

export const StaffScreen = forStaff<'staff'>(['editor', 'dispatcher'], function StaffHub({ user }) {
  return (
    <Screen title={staffTexts.title}>
      <Scroll>
        {user.role === 'editor' ? (
          <>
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
                title={pageTexts.titles.accessibility}
                leading={<Tile icon="eye" fill="brand" />}
              />
              <Row
                link={links.privacyEditor}
                title={pageTexts.titles.privacy}
                leading={<Tile icon="shield" fill="brand" />}
              />
            </Card>
            <Callout icon="bell" tone="info" text={staffTexts.reach} />
          </>
        ) : (
          <Card>
            <Row link={links.inbox} title={inboxTexts.title} leading={<Tile icon="inbox" fill="brand" />} />
          </Card>
        )}
      </Scroll>
    </Screen>
  );
});
