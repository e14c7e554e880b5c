import type { Alert } from './alert';

export const alertMoves: Record<Alert['status'] | 'draft', Alert['status'][]> = {
  draft: ['active'],
  active: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
  resolved: [],
};
