import AsyncStorage from '@react-native-async-storage/async-storage';

export const storageKey = (name: string): string => `resident:${name}`;

export const storage = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
