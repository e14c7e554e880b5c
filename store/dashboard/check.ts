import { reload } from '../core/reads/load';
import type { Thunk } from '../types';
import { dashboardRead } from './read';

/** Reads the dashboard and the push feed, after any check under way. Resolves to whether it succeeded. */
export const checkNow = (): Thunk<Promise<boolean>> => reload(dashboardRead);
