import { sendPublic } from './clients/publicClient';
import type { Answer } from './clients/reply';

/** Apart from the code that checks its answer, which a first launch loads while the request is on its way. */
export const askForDashboard = (knownHash: string | null): Promise<Answer> =>
  sendPublic((client) => client.rpc('dashboard', knownHash ? { known_hash: knownHash } : {}));
