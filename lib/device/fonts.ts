import { isRunningInExpoGo } from 'expo';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fontFamilies } from '@/constants/fonts';

/** A built app has the fonts embedded by app.config.ts. `__DEV__` keeps a second copy out of its bundle. */
export async function loadFonts(): Promise<void> {
  if (__DEV__ && isRunningInExpoGo()) {
    const { regular, strong, icons } = fontFamilies[Platform.OS === 'ios' ? 'ios' : 'android'];
    await loadAsync({
      [regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
      [strong]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
      [icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
    });
  }
}
