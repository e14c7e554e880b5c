import isEqual from 'fast-deep-equal';
import { lruMemoize } from '@reduxjs/toolkit';
import { selectNow } from '@/store/core/clock';
import { useAppSelector } from './useStore';

/** Follows the corrected clock, and draws again only when the result changes. */
export function useClock<Result>(compute: (now: number) => Result): Result {
  const atTime = lruMemoize(compute);
  return useAppSelector((state) => atTime(selectNow(state)), isEqual);
}
