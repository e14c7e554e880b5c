import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notificationTexts } from '@/constants/texts/notifications';
import type { Banner } from '@/lib/rules/push/banner';
import { refusalOf, type Refusal } from './permission';

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(notificationTexts.channels)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
  }
}

/** Null while banners are allowed. */
export const bannerRefusal = async (): Promise<Refusal | null> => refusalOf(await Notifications.getPermissionsAsync());

const areBannersAllowed = async (): Promise<boolean> => (await bannerRefusal()) === null;

export async function askToShowBanners(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  return (await areBannersAllowed()) || (await Notifications.requestPermissionsAsync()).granted;
}

/** Where a permission that the system no longer asks for can still be given. */
export const openBannerSettings = (): Promise<void> => Linking.openSettings();

async function post({ link, version, title, subtitle, text, phase }: Banner, isQuiet: boolean): Promise<void> {
  // Before Android 13 banners are allowed without asking, so the channels may not exist yet.
  await createChannels();
  // Without a handler, nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isNews = !request.content.data?.isQuiet;
      return { shouldShowBanner: isNews, shouldShowList: true, shouldPlaySound: isNews, shouldSetBadge: false };
    },
  });
  await Notifications.scheduleNotificationAsync({
    // Both systems replace a notification that has the same identifier.
    identifier: link,
    content: {
      title,
      subtitle,
      body: text,
      data: { link, version, isQuiet },
      sound: !isQuiet,
      interruptionLevel: isQuiet ? 'passive' : 'active',
    },
    trigger: Platform.OS === 'android' ? { channelId: phase === 'alarm' ? 'critical' : 'general' } : null,
  });
}

/** False where the system shows no banners for this app, so that the app shows its own. */
export async function showSystemBanner(banner: Banner): Promise<boolean> {
  if (!(await areBannersAllowed())) return false;
  await post(banner, false);
  return true;
}

/** Without a sound, and only those that are still in the tray with other words. */
export async function rewordSystemBanners(banners: Banner[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const banner = banners.find(({ link }) => link === request.identifier);
    if (banner && (banner.title !== request.content.title || banner.text !== request.content.body))
      await post(banner, true);
  }
}

/** Includes the tap that launched the app. The system may report that one twice, and keeps it until it is cleared. */
export function watchBannerTaps(onTap: (link: string) => void): () => void {
  const taken = new Set<string>();

  function take(response: Notifications.NotificationResponse | null): void {
    const { link, version } = response?.notification.request.content.data ?? {};
    if (typeof link !== 'string' || taken.has(`${link}@${version}`)) return;
    taken.add(`${link}@${version}`);
    Notifications.clearLastNotificationResponse();
    onTap(link);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const removeSystemBanner = (link: string): Promise<void> => Notifications.dismissNotificationAsync(link);

export const clearBanners = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
