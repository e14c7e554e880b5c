import { phone } from '../phone';

export default {
  async getItem(key) {
    await phone.beforeStorageRead(key);
    return phone.storage.get(key) ?? null;
  },
  async setItem(key, text) {
    await phone.beforeStorageWrite(key);
    phone.storage.set(key, text);
  },
  removeItem: async (key) => void phone.storage.delete(key),
};
