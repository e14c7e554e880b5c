export const appLinkPrefix = (): string => window.location.origin;

// expo-linking would leave the app for the link, in the same tab.
export async function openOutside(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}
