import { randomUUID } from 'node:crypto';
import { addPicture, uploadPhoto } from '../content';
import { ANYONE, DISPATCHER, EDITOR, NOBODY, OWNER, SIGNED_IN, idOf } from './scene';

const JPEG = [new ArrayBuffer(4), { contentType: 'image/jpeg' }];

const onFile = (bucket, kind, make, [readers, replacers = NOBODY, removers = NOBODY]) => ({
  [`sign ${kind}`]: [
    readers,
    async (client, scene) => client.storage.from(bucket).createSignedUrl(await make(scene), 60),
  ],
  [`list ${kind}`]: [
    readers,
    async (client, scene) => client.storage.from(bucket).list((await make(scene)).replace(/\/[^/]*$/, '')),
  ],
  [`replace ${kind}`]: [
    replacers,
    async (client, scene) => client.storage.from(bucket).update(await make(scene), ...JPEG),
  ],
  [`remove ${kind}`]: [removers, async (client, scene) => client.storage.from(bucket).remove([await make(scene)])],
});

const picture = () => addPicture(`test/${randomUUID()}.jpg`);
const photoOf = (status) => async (scene) => (await scene.report(status, 1)).photo_keys[0];
const newKey = (user, report = randomUUID()) => `${user.id}/${report}/${randomUUID()}.jpg`;

/** By object and attempt: who may, and how to try. */
export const buckets = {
  'bucket content-pictures': {
    ...onFile('content-pictures', 'one', picture, [EDITOR, EDITOR, EDITOR]),
    'fetch by key': [
      ANYONE,
      async (client) => ({
        error: !(await fetch(client.storage.from('content-pictures').getPublicUrl(await picture()).data.publicUrl)).ok,
      }),
    ],
    upload: [EDITOR, (client) => client.storage.from('content-pictures').upload(`${randomUUID()}.jpg`, ...JPEG)],
  },
  'bucket report-photos': {
    ...onFile('report-photos', 'a submitted report’s', photoOf('submitted'), [[...OWNER, ...DISPATCHER]]),
    ...onFile('report-photos', 'a locked report’s', photoOf('accepted'), [[...OWNER, ...DISPATCHER]]),
    ...onFile(
      'report-photos',
      'an unused one',
      async ({ owner }) => (await uploadPhoto(owner.client, newKey(owner))).data.path,
      [OWNER, NOBODY, OWNER],
    ),
    download: [
      [...OWNER, ...DISPATCHER],
      async (client, scene) => client.storage.from('report-photos').download(await photoOf('submitted')(scene)),
    ],
    'fetch by key': [
      NOBODY,
      async (client, scene) => ({
        error: !(
          await fetch(
            client.storage.from('report-photos').getPublicUrl(await photoOf('submitted')(scene)).data.publicUrl,
          )
        ).ok,
      }),
    ],
    'upload to their own folder': [SIGNED_IN, (client, { caller }) => uploadPhoto(client, newKey(caller))],
    'upload to the owner’s folder': [OWNER, (client, { owner }) => uploadPhoto(client, newKey(owner))],
    'upload to a locked report': [
      NOBODY,
      async (client, scene) => uploadPhoto(client, newKey(scene.owner, await idOf(scene.report('accepted')))),
    ],
  },
};
