import { Image } from 'expo-image';

export const isPictureSaved = async (url: string): Promise<boolean> => !!(await Image.getCachePathAsync(url));
