import { openApp, pass } from './app';
import { notify } from './feed';
import { phone } from './phone';
import { flip } from './resident';

const words = ({ content }) => [content.title, content.body];

/** Title and text of each banner in the tray, oldest first. */
export const tray = () => phone.banners.map(words);
export const bannersEverShown = () => phone.bannersEverShown.map(words);

export async function subscribe(...switches) {
  await openApp('/notifications');
  for (const name of switches) await flip(name);
  await pass(500);
}

/** Sends what is due, and waits for the open app's next check. */
export async function awaitDelivery() {
  await notify();
  await pass(25_000);
}
