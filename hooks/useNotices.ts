import { linkRequested, toastShown, type ToastMessage } from '@/store/notices';
import { useAppDispatch } from './useStore';

export function useOpenLink(): (link: string) => void {
  const dispatch = useAppDispatch();
  return (link) => dispatch(linkRequested(link));
}

export function useTell(): (text: string, tone: ToastMessage['tone']) => void {
  const dispatch = useAppDispatch();
  return (text, tone) => dispatch(toastShown({ text, tone }));
}
