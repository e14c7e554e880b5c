import { addEvent } from '../content';
import { draft, idOf } from './scene';

export const rpc = (name, who, parameters = () => ({})) => [
  who,
  async (client, scene) => client.rpc(name, await parameters(scene)),
];

export const sqlFunction = (name, ...rest) => ({ [`function ${name}`]: { call: rpc(name, ...rest) } });

export const aDraft = async () => ({ topic: 'events', item_id: await idOf(addEvent(draft)) });
