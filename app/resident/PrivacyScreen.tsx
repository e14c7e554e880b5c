import type { ReactElement } from 'react';
import { PrivacyFacts } from '@/components/pages/PrivacyFacts';
import { StaticPageScreen } from '../navigation/StaticPageScreen';

export const PrivacyScreen = (): ReactElement => (
  <StaticPageScreen slug="privacy" icon="lock">
    <PrivacyFacts />
  </StaticPageScreen>
);
