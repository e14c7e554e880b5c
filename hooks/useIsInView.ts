import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from './useStore';

/** Whether she can see this screen: it is on top, and the app is open. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector((state) => isFocused && state.appState.isInForeground);
}
