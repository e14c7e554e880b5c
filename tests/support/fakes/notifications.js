import { askFor, listen, onPhoneReset, phone } from '../phone';

// `phone.banners` is the tray.
onPhoneReset(() => ({ bannersEverShown: [] }));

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
  if (!isWanted || !(await getPermissionsAsync()).granted) return;
  await dismissNotificationAsync(request.identifier);
  phone.banners.push(request);
  phone.bannersEverShown.push(request);
}

export async function dismissNotificationAsync(identifier) {
  phone.banners = phone.banners.filter((banner) => banner.identifier !== identifier);
}

export const dismissAllNotificationsAsync = async () => void phone.banners.splice(0);
export const addNotificationResponseReceivedListener = (listener) => listen('bannerTap', listener);
export const getLastNotificationResponse = () => phone.lastBannerTap;
export const clearLastNotificationResponse = () => (phone.lastBannerTap = null);
