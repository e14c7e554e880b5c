import { askFor, listen, phone } from '../phone';

let handler;

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = (given) => (handler = given);
export const requestPermissionsAsync = () => askFor('notifications');
export const getPermissionsAsync = async () => ({
  granted: phone.askedFor.includes('notifications') && !phone.refuses.has('notifications'),
});

export async function scheduleNotificationAsync(request) {
  const isWanted = (await handler?.handleNotification({ request }))?.shouldShowBanner;
  if (isWanted && (await getPermissionsAsync()).granted) phone.banners.push(request);
}

export const dismissAllNotificationsAsync = async () => void phone.banners.splice(0);
export const addNotificationResponseReceivedListener = (listener) => listen('bannerTap', listener);
export const getLastNotificationResponse = () => phone.lastBannerTap;
export const clearLastNotificationResponse = () => (phone.lastBannerTap = null);
