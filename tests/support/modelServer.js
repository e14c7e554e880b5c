import { Failure } from '@/lib/rules/failure';
import { phone } from './phone';

/** Reports and photos in memory, for the one test that runs too many schedules for a real server. */
export const server = {
  reset: () => Object.assign(server, { reports: [], photos: new Map(), nextFaults: [], sessionOf: null }),
};

export const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function request(userId, work) {
  const fault = phone.isConnected ? server.nextFaults.shift() : 'unreachable';
  if (userId !== server.sessionOf) throw new Failure('noSession');
  await pause(40);
  if (fault && fault !== 'lostReply') throw new Failure(fault);
  const reply = work();
  await pause(40);
  if (fault) throw new Failure('unreachable');
  return reply;
}

const pageOf = (items) => ({
  items: structuredClone(items),
  ids: items.map(({ id }) => id),
  more: false,
  serverTime: Date.now(),
});

export const uploadReportPhoto = (userId, key, bytes) =>
  request(userId, () => server.photos.set(key, Buffer.from(bytes).toString()));

export const fetchStoredPhotoKeys = (userId, id) =>
  request(userId, () => [...server.photos.keys()].filter((key) => key.includes(id)));

export const removeUnusedPhotos = (userId, keys) =>
  request(userId, () => {
    for (const key of keys)
      if (!server.reports.some(({ photoKeys }) => photoKeys.includes(key))) server.photos.delete(key);
  });

export const fileReport = (userId, id, fields, photoKeys) =>
  request(userId, () => {
    const filed = () => server.reports.filter((report) => report.id === id);
    if (filed().length === 0) server.reports.push({ ...fields, id, userId, photoKeys, createdAt: Date.now() });
    return pageOf(filed());
  });

export const fetchMyReports = (userId) =>
  request(userId, () => pageOf(server.reports.filter((report) => report.userId === userId)));

export const fetchMyReport = (userId, id) =>
  request(userId, () => pageOf(server.reports.filter((report) => report.id === id)));
