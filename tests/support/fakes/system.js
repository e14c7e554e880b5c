import { askFor, phone } from '../phone';

export { randomUUID } from 'node:crypto';

export const WebView = 'WebView';

export const createURL = (path) => `resident:/${path}`;
export const getLinkingURL = () => phone.launchLink;
export const openURL = async (url) => phone.openedOutside.push(url) > 0;

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = () => askFor('location');
export const getCurrentPositionAsync = async () => ({ coords: phone.position });
