import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { Faces } from '@/components/ui/Faces';
import { Notice } from '@/components/ui/Notice';
import { settingsTexts } from '@/constants/texts/settings';
import { SafeArea } from '@/lib/device/SafeArea';
import type { AppStore } from '@/store/types';
import { Stages } from './Stages';

export const Root = ({ store }: { store: AppStore }): ReactElement => (
  <Provider store={store}>
    <SafeArea>
      <StatusBar style="auto" />
      <Stages />
    </SafeArea>
  </Provider>
);

export const NotSetUp = ({ help }: { help: string }): ReactElement => (
  <Faces isDue>
    <View className="flex-1 justify-center bg-page p-4">
      <Notice icon="settings" tone="warning" title={settingsTexts.title} help={help} />
    </View>
  </Faces>
);
