import { appStateSlice } from './appState';
import { clock } from './clock';
import { connectionSlice } from './connection';
import { pendingLinkSlice } from './pendingLink';
import { requestsSlice } from './reads/requests';

export const coreSlices = {
  appState: appStateSlice,
  clock,
  connection: connectionSlice,
  pendingLink: pendingLinkSlice,
  requests: requestsSlice,
};
