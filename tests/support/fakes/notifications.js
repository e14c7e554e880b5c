import { listen, onPhoneReset, phone } from '../phone';
import { askWithChoice } from './permissions';

// `phone.banners` is the tray. `bannersEverShown` are those that popped up or sounded.
onPhoneReset(() => ({ bannersEverShown: [] }));

let handler;

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = (given) => (handler = given);
export const requestPermissionsAsync = () => askWithChoice('notifications');
export const getPermissionsAsync = async () => ({
  granted: phone.askedFor.includes('notifications') && !phone.refuses.has('notifications'),
  canAskAgain: !phone.neverAsksAgain.has('notifications'),
});

export async function scheduleNotificationAsync(request) {
  const behaviour = await handler?.handleNotification({ request });
  if (!behaviour?.shouldShowList || !(await getPermissionsAsync()).granted) return;
  await dismissNotificationAsync(request.identifier);
  phone.banners.push(request);
  if (behaviour.shouldShowBanner || request.content.sound) phone.bannersEverShown.push(request);
}

export const getPresentedNotificationsAsync = async () => phone.banners.map((request) => ({ request }));

export async function dismissNotificationAsync(identifier) {
  phone.banners = phone.banners.filter((banner) => banner.identifier !== identifier);
}

export const dismissAllNotificationsAsync = async () => void phone.banners.splice(0);
export const addNotificationResponseReceivedListener = (listener) => listen('bannerTap', listener);
export const getLastNotificationResponse = () => phone.lastBannerTap;
export const clearLastNotificationResponse = () => (phone.lastBannerTap = null);
