import { randomUUID } from 'node:crypto';
import { onPhoneReset, phone } from '../phone';
import { askWithChoice } from './permissions';

onPhoneReset(() => ({ cameraStaysOpen: false, pendingPhotos: [] }));

function cached(folder, content) {
  const uri = `file:///cache/${folder}/${randomUUID()}.jpg`;
  phone.files.set(uri, content);
  return { uri, mimeType: 'image/jpeg' };
}

const picked = (photos) => ({ assets: photos.splice(0).map((content) => cached('ImagePicker', content)) });

export const requestCameraPermissionsAsync = () => askWithChoice('camera');
export const launchImageLibraryAsync = async () => picked(phone.nextPhotos);
export const launchCameraAsync = () => (phone.cameraStaysOpen ? new Promise(() => {}) : launchImageLibraryAsync());
export const getPendingResultAsync = async () => (phone.pendingPhotos.length > 0 ? picked(phone.pendingPhotos) : null);

export const SaveFormat = { JPEG: 'jpeg' };

// A photo is a piece of text here. Real pixels are tested in the browser.
export const ImageManipulator = {
  manipulate: (uri) => ({
    release() {},
    async renderAsync() {
      const content = phone.files.get(uri);
      if (content === 'unreadable') throw new Error('Not a picture');
      return { release() {}, saveAsync: async ({ format }) => cached('ImageManipulator', `${format} of ${content}`) };
    },
  }),
};
