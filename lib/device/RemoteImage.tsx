import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type Props = { url: string; fit: 'cover' | 'contain'; isPrivate?: boolean; onLoad?: () => void; onError: () => void };

/** Fills its parent. A public picture is kept on disk, so it shows offline. */
export const RemoteImage = ({ url, fit, isPrivate, onLoad, onError }: Props): ReactElement => (
  <Image
    source={{ uri: url }}
    style={StyleSheet.absoluteFill}
    contentFit={fit}
    cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
    accessibilityLabel=""
    onLoad={onLoad}
    onError={onError}
  />
);
