import { isRunningInExpoGo } from 'expo';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

// Android names an embedded font by its file, and iOS by its PostScript name.
export const fonts = {
  regular: { fontFamily: Platform.OS === 'android' ? 'Inter_400Regular' : 'Inter-Regular' },
  strong: { fontFamily: Platform.OS === 'android' ? 'Inter_600SemiBold' : 'Inter-SemiBold' },
  icons: { fontFamily: 'Feather' },
};

/** A built app has the fonts embedded by app.config.ts. `__DEV__` keeps a second copy out of its bundle. */
export async function loadFonts(): Promise<void> {
  if (__DEV__ && isRunningInExpoGo()) {
    await loadAsync({
      [fonts.regular.fontFamily]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
      [fonts.strong.fontFamily]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
      [fonts.icons.fontFamily]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
    });
  }
}
