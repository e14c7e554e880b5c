import { phone } from '../phone';

export { randomUUID } from 'node:crypto';

export const WebView = 'WebView';

export const createURL = (path) => `resident:/${path}`;
export const openURL = async (url) => phone.openedOutside.push(url) > 0;

export const preventAutoHideAsync = async () => (phone.isSplashUp = true);
export const hide = () => void (phone.isSplashUp = false);
