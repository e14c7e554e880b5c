import { randomUUID } from 'node:crypto';
import { addAlert } from '../../content';
import { call, service } from '../../town';
import { rpc, sqlFunction } from '../attempts';
import { ANYONE, NOBODY, OWNER, SIGNED_IN } from '../scene';

export const functions = {
  ...sqlFunction('claim_push_records', NOBODY, () => addAlert().then(() => ({}))),
  ...sqlFunction('finish_push_record', NOBODY, () => ({ record_id: randomUUID() })),
  ...sqlFunction('append_to_push_feed', NOBODY, () => ({ message: { id: randomUUID() }, to_topic: 'alerts' })),
  ...sqlFunction('register_device', NOBODY, () => ({ device_id: randomUUID(), chosen_topics: [] })),
  'function read_personal_feed': {
    // A deleted account's token still passes, and finds no device.
    call: rpc('read_personal_feed', [...SIGNED_IN, 'deleted'], () => ({ device_id: randomUUID() })),
    'the owner’s personal entries': [
      OWNER,
      async (client, scene) => {
        const device = await scene.device();
        await call(service, 'append_to_push_feed', { message: { id: randomUUID() }, to_user: scene.owner.id });
        return { data: (await client.rpc('read_personal_feed', { device_id: device.id })).data?.entries ?? [] };
      },
    ],
  },
  'edge function notify': { call: [ANYONE, (client) => client.functions.invoke('notify')] },
  'edge function register-device': {
    call: [
      [...SIGNED_IN, 'anonymous'],
      (client) => client.functions.invoke('register-device', { body: { id: randomUUID(), topics: [] } }),
    ],
  },
};
