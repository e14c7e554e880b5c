import { randomUUID } from 'node:crypto';
import { anonymous, column } from './town';

/** As a staff app does after a save. */
export const notify = (body) => anonymous.functions.invoke('notify', { body });

/** A registered device that reads the feed as the app does, without the app. */
export async function device(topics, client = anonymous) {
  const request = { device: randomUUID() };
  const register = () => client.functions.invoke('register-device', { body: { id: request.device, topics } });

  async function read() {
    const [feed] = await column('select private.read_feed($1)', request);
    request.after = feed?.cursor ?? request.after;
    return feed ?? { entries: [] };
  }

  await register();
  return {
    id: request.device,
    register,
    read,
    readPersonal: (reader) => reader.call('read_personal_feed', { device_id: request.device }),
    titles: async () => (await notify().then(read)).entries.map(({ title }) => title),
  };
}
