import { linkRequested } from '@/store/core/pendingLink';
import { useAppDispatch } from './useStore';

export function useOpenLink(): (link: string) => void {
  const dispatch = useAppDispatch();
  return (link) => dispatch(linkRequested(link));
}
