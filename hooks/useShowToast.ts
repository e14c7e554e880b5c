import { toastShown, type ToastMessage } from '@/store/toasts/slice';
import { useAppDispatch } from './useStore';

export function useShowToast(): (text: string, tone: ToastMessage['tone']) => void {
  const dispatch = useAppDispatch();
  return (text, tone) => dispatch(toastShown({ text, tone }));
}
