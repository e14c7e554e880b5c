import { randomUUID } from 'node:crypto';
import { askFor, phone } from '../phone';

function cached(content) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  phone.files.set(uri, content);
  return { uri };
}

export const requestCameraPermissionsAsync = () => askFor('camera');
export const launchImageLibraryAsync = async () => ({ assets: phone.nextPhotos.splice(0).map(cached) });
export const launchCameraAsync = launchImageLibraryAsync;

export const SaveFormat = { JPEG: 'jpeg' };

// A photo is a piece of text here. Real pixels are tested in the browser.
export const ImageManipulator = {
  manipulate: (uri) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async ({ format }) => cached(`${format} of ${phone.files.get(uri)}`),
    }),
  }),
};
