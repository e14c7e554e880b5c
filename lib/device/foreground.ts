import { AppState } from 'react-native';

// iOS is "inactive" behind a permission prompt or the control centre, where the app still shows.
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(onChange: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => subscription.remove();
}
