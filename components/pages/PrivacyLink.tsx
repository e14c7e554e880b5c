import type { ReactElement } from 'react';
import { links } from '@/constants/links';
import { pageTexts } from '@/constants/texts/pages';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** For every form that collects something personal. The notice opens on top, so the form is kept. */
export const PrivacyLink = (): ReactElement => (
  <Touch link={links.privacy} label={pageTexts.titles.privacy} className="flex-row items-center gap-1.5 self-center">
    <Icon name="lock" size="small" colour="brand" />
    <Text size="caption" colour="brand" strong className="shrink">
      {pageTexts.titles.privacy}
    </Text>
  </Touch>
);
