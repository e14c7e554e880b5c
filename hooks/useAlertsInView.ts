import { useEffect } from 'react';
import { pushChanged } from '@/store/push/slice';
import { useAppDispatch } from './useStore';

/** While she can see the critical alerts, one that arrives needs no in-app banner. */
export function useAlertsInView(isInView: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isInView) return;
    dispatch(pushChanged({ areAlertsInView: true }));
    return () => void dispatch(pushChanged({ areAlertsInView: false }));
  }, [dispatch, isInView]);
}
