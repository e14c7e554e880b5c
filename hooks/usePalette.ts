import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@/constants/palette';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? palettes.dark : palettes.light);
