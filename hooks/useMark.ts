import { markOf, type Mark, type Revision } from '@/lib/rules/marks';
import { useAppSelector } from './useStore';

export const useMark = (revision: Revision): Mark | null => useAppSelector((state) => markOf(revision, state.seen));
