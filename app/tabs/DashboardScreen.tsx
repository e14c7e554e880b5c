import type { ReactElement } from 'react';
import { Dashboard } from '@/components/dashboard/Dashboard';

export const DashboardScreen = (): ReactElement => <Dashboard />;
