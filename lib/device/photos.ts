import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { limits } from '@/constants/limits';
import { readPhoto } from './photoFiles';

export type PhotoSource = 'camera' | 'library';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** The system's own picker needs no permission. Empty when the person cancels. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[] | 'refused'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'refused';
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Always encodes anew, however small the photo: that turns it upright and leaves its metadata behind. */
export async function preparePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: limits.photoEdge, maxHeight: limits.photoEdge });
  const image = await context.renderAsync().finally(() => context.release());
  try {
    for (const compress of QUALITIES) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await readPhoto(saved.uri)).byteLength <= limits.photoBytes) return saved.uri;
    }
    throw new Error('The photo does not fit the size limit.');
  } finally {
    image.release();
  }
}
