import type { ReactElement } from 'react';
import { useSignOut } from '@/components/account/useSignOut';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { topicLook } from '@/components/topicLook';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Scroll } from '@/components/ui/Scroll';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { links } from '@/constants/links';
import { accountTexts } from '@/constants/texts/account';
import { commonTexts } from '@/constants/texts/common';
import { moreTexts } from '@/constants/texts/more';
import { notificationTexts } from '@/constants/texts/notifications';
import { pageTexts } from '@/constants/texts/pages';
import { reportTexts } from '@/constants/texts/reports';
import { staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { useRefreshedUser } from '@/hooks/useUser';
import { Screen } from '../navigation/Screen';

export function MoreScreen(): ReactElement {
  const user = useRefreshedUser();
  const [dialog, signOut] = useSignOut();
  return (
    <Screen title={commonTexts.tabs.more}>
      <Scroll>
        {user && user.role !== 'resident' && (
          <Card>
            <Row link={links.staff} title={staffTexts.title} leading={<Tile icon="shield" fill="brand" />} />
          </Card>
        )}
        <Section title={moreTexts.takePart}>
          <Card divided>
            <Row link={links.surveys} title={surveyTexts.listTitle} leading={<Tile {...topicLook.surveys} />} />
            <ReportPrompt />
            <Row link={links.reports} title={reportTexts.listTitle} leading={<Tile icon="inbox" fill="festive" />} />
          </Card>
        </Section>
        <Section title={moreTexts.app}>
          <Card divided>
            <Row
              link={links.myStreets}
              title={moreTexts.streets}
              caption={moreTexts.streetsHelp}
              leading={<Tile icon="map-pin" fill="brand" />}
            />
            <Row
              link={links.notifications}
              title={notificationTexts.title}
              leading={<Tile icon="bell" fill="warning" />}
            />
            <Row
              link={links.accessibility}
              title={pageTexts.titles.accessibility}
              leading={<Tile icon="eye" fill="info" />}
            />
            <Row link={links.privacy} title={pageTexts.titles.privacy} leading={<Tile icon="lock" fill="good" />} />
            <Row
              link={links.signIn}
              title={user ? accountTexts.title : accountTexts.signIn}
              caption={user?.email}
              leading={<Tile icon="user" fill="brand" />}
            />
            {user && (
              <Row onPress={signOut} title={accountTexts.signOut} leading={<Tile icon="log-out" fill="muted" />} />
            )}
          </Card>
        </Section>
      </Scroll>
      {dialog}
    </Screen>
  );
}
