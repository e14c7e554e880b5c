import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Faces } from '@/components/ui/Faces';
import { Notice } from '@/components/ui/Notice';
import { settingsTexts } from '@/constants/texts/settings';
import type { AppStore } from '@/store/types';
import { Stages } from './Stages';

// Without starting values the provider draws nothing until it has measured, and a browser has none.
const unmeasured = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

export const renderRoot = (store: AppStore): ReactElement => (
  <Provider store={store}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? unmeasured}>
      <StatusBar style="auto" />
      <Stages />
    </SafeAreaProvider>
  </Provider>
);

export const renderNotSetUp = (help: string): ReactElement => (
  <Faces isDue>
    <View className="flex-1 justify-center bg-page p-4">
      <Notice icon="settings" tone="warning" title={settingsTexts.title} help={help} />
    </View>
  </Faces>
);
