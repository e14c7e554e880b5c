import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import strong from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import type { TextStyle } from 'react-native';

export const fontFiles = { regular, strong, icons };

export type FaceStyles = Partial<Record<keyof typeof fontFiles, TextStyle>>;
