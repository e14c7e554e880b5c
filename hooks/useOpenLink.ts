import { linkRequested } from '@/store/activity';
import { useAppDispatch } from './useStore';

export function useOpenLink(): (link: string) => void {
  const dispatch = useAppDispatch();
  return (link) => dispatch(linkRequested(link));
}
