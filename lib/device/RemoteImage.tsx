import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { logError } from './log';
import { isPictureSaved } from './savedPictures';

type RemoteImageProps = {
  url: string;
  fit: 'cover' | 'contain';
  isPrivate?: boolean;
  /** Starts no download. */
  onlyIfSaved?: boolean;
  onError: () => void;
};

/** Fills its parent. A public picture is kept on disk, so it shows offline. */
export function RemoteImage({ url, fit, isPrivate, onlyIfSaved, onError }: RemoteImageProps): ReactElement | null {
  const [savedUrl, setSavedUrl] = useState<string>();
  useEffect(() => {
    if (!onlyIfSaved) return;
    isPictureSaved(url).then(
      (isSaved) => isSaved && setSavedUrl(url),
      (error) => logError('look for a saved picture', error),
    );
  }, [url, onlyIfSaved]);

  if (onlyIfSaved && savedUrl !== url) return null;
  return (
    <Image
      source={{ uri: url }}
      style={StyleSheet.absoluteFill}
      contentFit={fit}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      accessibilityLabel=""
      onError={onError}
    />
  );
}
