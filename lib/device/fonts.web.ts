import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import strong from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';

/**
 * One family with two weights, so an article's frame and the browser's inputs can use it too.
 * Nothing waits for the files: the browser draws the text again when they arrive.
 */
export async function loadFonts(): Promise<void> {
  document.fonts.add(new FontFace('Inter', `url("${regular}")`, { weight: '400', display: 'swap' }));
  document.fonts.add(new FontFace('Inter', `url("${strong}")`, { weight: '600', display: 'swap' }));
  document.fonts.add(new FontFace('Feather', `url("${icons}")`, { display: 'block' }));
}
