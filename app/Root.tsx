import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Notice } from '@/components/ui/Notice';
import { Toast } from '@/components/ui/Toast';
import { settingsTexts } from '@/constants/texts/settings';
import type { AppStore } from '@/store/types';
import { Navigation } from './navigation/Navigation';

// Without starting values the provider draws nothing until it has measured.
const UNMEASURED = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Mounts the app once, when `ready` resolves. The splash screen shows until then. */
export function Root({ store, ready }: { store: AppStore; ready: Promise<unknown> }): ReactElement {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => void ready.then(() => setIsReady(true)), [ready]);

  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <StatusBar style="auto" />
        {isReady && <Navigation />}
        {isReady && <Toast />}
      </SafeAreaProvider>
    </Provider>
  );
}

export const NotSetUp = ({ help }: { help: string }): ReactElement => (
  <View className="flex-1 justify-center bg-page p-4">
    <Notice icon="settings" tone="warning" title={settingsTexts.title} help={help} />
  </View>
);
