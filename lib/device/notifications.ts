import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationTexts } from '@/constants/texts/notifications';
import type { Banner } from '@/lib/rules/push/payload';

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(notificationTexts.channels)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
  }
}

export const areBannersAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export async function askToShowBanners(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  return (await areBannersAllowed()) || (await Notifications.requestPermissionsAsync()).granted;
}

/** False where the system has no banners, so that the app shows its own. */
export async function showSystemBanner({ id, title, text, link, isCritical }: Banner): Promise<boolean> {
  // Without a handler, nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body: text, data: { link }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: isCritical ? 'critical' : 'general' } : null,
  });
  return true;
}

/** Includes the tap that launched the app. The system may report that one twice, and keeps it until it is cleared. */
export function watchBannerTaps(onTap: (link: string) => void): () => void {
  const taken = new Set<string>();

  function take(response: Notifications.NotificationResponse | null): void {
    const request = response?.notification.request;
    if (!request || taken.has(request.identifier)) return;
    taken.add(request.identifier);
    Notifications.clearLastNotificationResponse();
    const link = request.content.data?.link;
    if (typeof link === 'string') onTap(link);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const clearBanners = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
