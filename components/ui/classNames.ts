import { cssInterop } from 'nativewind';
import { Pressable, Text, View } from 'react-native';

/** In place of NativeWind's own list, which metro.config.js leaves out. TextField adds TextInput when it loads. */
export function enableClassNames(): void {
  for (const component of [View, Text, Pressable]) cssInterop(component as typeof View, { className: 'style' });
}
