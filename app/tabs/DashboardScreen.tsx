import type { ReactElement } from 'react';
import { Dashboard } from '@/components/dashboard/Dashboard';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { Card } from '@/components/ui/Card';

export const DashboardScreen = (): ReactElement => (
  <Dashboard>
    <Card>
      <ReportPrompt />
    </Card>
  </Dashboard>
);
