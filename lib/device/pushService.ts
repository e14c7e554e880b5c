import type { PushPayload } from '@/lib/rules/push/payload';
import type { Topic } from '@/lib/rules/topics';
import { newId } from './ids';
import { askToShowBanners } from './notifications';
import { storage, storageKey } from './storage';

type Handler = (payload: PushPayload) => Promise<void>;

/** The app's side of push, and where a vendor would go. The server's side is `send` in the notify function. */
type PushService = {
  requestPermission: () => Promise<boolean>;
  getDeviceToken: () => Promise<string>;
  subscribe: (topics: Topic[]) => void;
  onReceive: (handler: Handler) => () => void;
};

const TOKEN_KEY = storageKey('device');
const handlers = new Set<Handler>();
let subscribed: Topic[] = [];

/** The local version. Whoever reads the feed hands each payload to `deliver`. */
export const pushService: PushService & { deliver: Handler } = {
  requestPermission: askToShowBanners,
  // A random install id: the system's push token is of no use without a vendor.
  async getDeviceToken() {
    const stored = await storage.read(TOKEN_KEY);
    const token = stored ?? newId();
    if (!stored) await storage.write(TOKEN_KEY, token);
    return token;
  },
  subscribe(topics) {
    subscribed = topics;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async deliver(payload) {
    if (payload.topic !== 'reports' && !subscribed.includes(payload.topic)) return;
    for (const handle of [...handlers]) await handle(payload);
  },
};
