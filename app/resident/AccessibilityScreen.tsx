import type { ReactElement } from 'react';
import { StaticPageScreen } from '../navigation/StaticPageScreen';

export const AccessibilityScreen = (): ReactElement => <StaticPageScreen slug="accessibility" icon="eye" />;
