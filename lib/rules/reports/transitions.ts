import type { Report } from './report';

export const reportMoves: Record<Report['status'], Report['status'][]> = {
  submitted: ['accepted', 'rejected'],
  accepted: ['in_progress'],
  in_progress: ['resolved'],
  resolved: [],
  rejected: [],
};

export const needsReply = (status: string): boolean => status === 'rejected';

export const isLocked = (report: Report): boolean => report.status !== 'submitted';

export const isOpen = (report: Report): boolean => reportMoves[report.status].length > 0;
