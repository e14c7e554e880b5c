import * as Linking from 'expo-linking';

export const appLinkPrefix = (): string => Linking.createURL('/');

/** In the system's browser, mail or phone app. False when there is none for this kind of link. */
export const openOutside = (url: string): Promise<boolean> => Linking.openURL(url).catch(() => false);
