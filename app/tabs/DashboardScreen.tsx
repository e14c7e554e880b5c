import type { ReactElement } from 'react';
import { Dashboard } from '@/components/dashboard/Dashboard';
import { EventsBlock } from '@/components/dashboard/EventsBlock';
import { NewsBlock } from '@/components/dashboard/NewsBlock';
import { SurveysBlock } from '@/components/dashboard/SurveysBlock';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { Card } from '@/components/ui/Card';

export const DashboardScreen = (): ReactElement => (
  <Dashboard
    lowerBlocks={
      <>
        <EventsBlock />
        <NewsBlock />
        <SurveysBlock />
      </>
    }
    closing={
      <Card>
        <ReportPrompt />
      </Card>
    }
  />
);
