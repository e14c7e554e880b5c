import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

// Without starting values the provider draws nothing until it has measured.
const unmeasured = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

export const SafeArea = ({ children }: PropsWithChildren): ReactElement => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics ?? unmeasured}>{children}</SafeAreaProvider>
);
