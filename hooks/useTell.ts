import { toastShown, type ToastMessage } from '@/store/toasts';
import { useAppDispatch } from './useStore';

export function useTell(): (text: string, tone: ToastMessage['tone']) => void {
  const dispatch = useAppDispatch();
  return (text, tone) => dispatch(toastShown({ text, tone }));
}
