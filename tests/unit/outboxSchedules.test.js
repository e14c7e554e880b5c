import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { myReportList } from '@/store/reports/actions';
import { privateDataWiped, selectUserId, userChanged } from '@/store/account/slice';
import { connectionReported } from '@/store/core/connection';
import { pageRead } from '@/store/core/collections/lists';
import { createStore } from '@/store/createStore';
import { saveDraft } from '@/store/drafts/actions';
import { draftDiscarded } from '@/store/drafts/slice';
import { startOutboxListener } from '@/store/listeners/outbox';
import { startPhotoCleanupListener } from '@/store/listeners/photoCleanup';
import { queueReport } from '@/store/outbox/queue';
import { itemRetried } from '@/store/outbox/slice';
import { load } from '@/store/core/reads/load';
import { pause, server } from '../support/modelServer';
import { phone, resetPhone } from '../support/phone';

jest.mock('@/lib/queries/reports', () => require('../support/modelServer'));
jest.mock('@/lib/queries/reportPhotos', () => require('../support/modelServer'));

let store, confirmed;

const steps = {
  wait: (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds),

  /** Disk and network both wait on timers, so clearing those stops the old app wherever it was. */
  async restart(outboxRead) {
    await steps.wait(0);
    jest.clearAllTimers();
    let throwsLeft = Number(outboxRead === 'throws');
    phone.beforeStorageRead = async (key) => {
      if (key !== 'resident:outbox') return;
      await pause(outboxRead === 'slow' ? 6000 : 5);
      if (throwsLeft-- > 0) throw new Error('I/O');
    };
    store = createStore();
    steps.connect(phone.isConnected);
    await steps.wait(0);
    for (const start of [startOutboxListener, startPhotoCleanupListener]) start(store);
  },

  submit(photoCount) {
    const [userId, description] = [selectUserId(store.getState()), randomUUID()];
    if (!userId) return;
    const photos = Array.from({ length: photoCount }, () => randomUUID());
    for (const photo of photos) phone.files.set(`${phone.documents}/outbox/${photo}.jpg`, photo);
    const draft = { category: 'road', description, address: 'Here', photos };
    // As the form does, which keeps the photos from being swept away.
    const draftId = store.dispatch(saveDraft({ key: '/report', values: draft }));
    store.dispatch(queueReport(userId, draft)).then(
      () => store.dispatch(draftDiscarded(draftId)) && confirmed.push({ userId, description, photos }),
      // She was told that it is not stored, and still has the form.
      () => {},
    );
  },

  becomeUser(id) {
    server.sessionOf = id;
    store.dispatch(privateDataWiped());
    store.dispatch(userChanged(id && { id, email: '', role: 'resident', departmentId: null }));
  },

  connect(isConnected) {
    phone.isConnected = isConnected;
    store.dispatch(connectionReported(isConnected));
  },

  spoilRequests: (faults) => (server.nextFaults = [...faults]),

  spoilWrites(count) {
    phone.beforeStorageWrite = () => pause(15).then(() => count-- > 0 && Promise.reject(new Error('Disk full')));
  },

  openMyReports: (id) => void store.dispatch(load(pageRead(myReportList(id)))),
};

const fault = fc.constantFrom(null, 'unreachable', 'lostReply', 'server', 'noSession');
const step = (weight, name, argument) => ({ weight, arbitrary: fc.tuple(fc.constant(name), argument) });
const anyStep = fc.oneof(
  step(5, 'submit', fc.nat(3)),
  step(6, 'wait', fc.nat(300)),
  step(2, 'wait', fc.constantFrom(7000, 31_000, 125_000, 610_000)),
  step(3, 'restart', fc.constantFrom('quick', 'slow', 'throws')),
  step(2, 'becomeUser', fc.constantFrom('ann', 'bob', null)),
  step(2, 'connect', fc.boolean()),
  step(3, 'spoilRequests', fc.array(fault, { maxLength: 8 })),
  step(1, 'spoilWrites', fc.nat(12)),
  step(1, 'openMyReports', fc.constantFrom('ann', 'bob')),
);

async function letEverythingRecover() {
  steps.spoilRequests([]);
  steps.spoilWrites(0);
  phone.isConnected = true;
  await steps.restart('quick');
  for (const id of ['ann', 'bob']) {
    await steps.wait(100);
    steps.becomeUser(id);
    for (const item of store.getState().outbox.items) if (item.failure) store.dispatch(itemRetried(item.id));
    await steps.wait(700_000);
  }
}

test('through 1,000 schedules of faults, restarts and account changes, no report is lost or doubled', async () => {
  jest.useFakeTimers();
  let checked = 0;
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 5, maxLength: 25, size: 'max' }),
    async (schedule) => {
      resetPhone();
      server.reset();
      confirmed = [];
      const opening = [
        ['spoilWrites', 0],
        ['restart', 'quick'],
        ['becomeUser', 'ann'],
        ['wait', 200],
      ];
      for (const [name, argument] of [...opening, ...schedule]) await steps[name](argument);
      await letEverythingRecover();

      const filed = server.reports.map(({ userId, description, photoKeys }) => ({
        userId,
        description,
        photos: photoKeys.map((key) => server.photos.get(key)),
      }));
      expect(filed).toEqual(expect.arrayContaining(confirmed));
      expect(new Set(filed.map(({ description }) => description)).size).toBe(filed.length);
      expect(filed.flatMap(({ photos }) => photos)).not.toContain(undefined);
      expect(store.getState().outbox.items).toEqual([]);
      checked += confirmed.length;
    },
  );
  await fc.assert(property, { numRuns: 1000 });
  expect(checked).toBeGreaterThan(1000);
}, 600_000);
