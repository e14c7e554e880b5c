import type { Report } from './report';

export const reportMoves: Record<Report['status'], Report['status'][]> = {
  submitted: ['accepted', 'rejected'],
  accepted: ['in_progress'],
  in_progress: ['resolved'],
  resolved: [],
  rejected: [],
};

export const isFinal = (status: Report['status']): boolean => reportMoves[status].length === 0;

export const isLocked = (report: Report): boolean => report.status !== 'submitted';

export const isOpen = (report: Report): boolean => !isFinal(report.status);
