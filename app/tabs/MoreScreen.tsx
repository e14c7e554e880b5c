import type { ReactElement } from 'react';
import { topicLook } from '@/components/topicLook';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Scroll } from '@/components/ui/Scroll';
import { Tile } from '@/components/ui/Tile';
import { links } from '@/constants/links';
import { commonTexts } from '@/constants/texts/common';
import { moreTexts } from '@/constants/texts/more';
import { surveyTexts } from '@/constants/texts/surveys';
import { Screen } from '../navigation/Screen';

export const MoreScreen = (): ReactElement => (
  <Screen title={commonTexts.tabs.more}>
    <Scroll>
      <Card divided>
        <Row link={links.surveys} title={surveyTexts.listTitle} leading={<Tile {...topicLook.surveys} />} />
        <Row link={links.accessibility} title={moreTexts.declaration} leading={<Tile icon="eye" fill="info" />} />
      </Card>
    </Scroll>
  </Screen>
);
