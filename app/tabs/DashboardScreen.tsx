import type { ReactElement } from 'react';
import { Dashboard } from '@/components/dashboard/Dashboard';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { Card } from '@/components/ui/Card';
import { scrollHandover } from '../scrollHandover';

export const DashboardScreen = (): ReactElement => (
  <Dashboard scrollTies={scrollHandover.to}>
    <Card>
      <ReportPrompt />
    </Card>
  </Dashboard>
);
