import { ReadableStream } from 'node:stream/web';
import { emit, phone } from './phone';

const cutOff = () => Promise.reject(new TypeError('Network request failed'));

/** Each takes the function that would send the real request. */
export const faults = {
  cutOff,
  loseReply: (send) => send().then(cutOff),
  hang: () => new Promise(() => {}),
  stall: async () => new Response(new ReadableStream(), { headers: { 'content-type': 'application/json' } }),
  /** The reply comes in pieces, with a pause before each. */
  trickle: (pieces, pause) => async (send) => {
    const bytes = new Uint8Array(await (await send()).arrayBuffer());
    const size = Math.ceil(bytes.length / pieces);
    async function* slowly() {
      for (let from = 0; from < bytes.length; from += size) {
        await new Promise((resolve) => setTimeout(resolve, pause));
        yield bytes.subarray(from, from + size);
      }
    }
    const source = slowly();
    const pull = (stream) => source.next().then(({ done, value }) => (done ? stream.close() : stream.enqueue(value)));
    return new Response(new ReadableStream({ pull }));
  },
  serverError: async () => Response.json({ message: 'raw server words' }, { status: 500 }),
  hotspot: async () => new Response('<html>Accept our terms</html>', { headers: { 'content-type': 'text/html' } }),
  rewrite: (change) => async (send) => {
    const reply = await (await send()).json();
    change(reply);
    return Response.json(reply);
  },
};

/** Stands between the app and the real local Supabase. */
export const network = {
  reset() {
    Object.assign(network, { isDown: false, rules: [], requests: [], onTheWire: 0 });
  },

  async fetch(url, init) {
    network.requests.push(String(url));
    if (network.isDown) return cutOff();
    const send = async () => {
      network.onTheWire += 1;
      try {
        const response = await globalThis.nodeWeb.fetch(String(url), init);
        await response.clone().arrayBuffer();
        return response;
      } finally {
        network.onTheWire -= 1;
      }
    };
    const rule = network.rules.find(({ part, times }) => times > 0 && String(url).includes(part));
    if (!rule) return send();
    rule.times -= 1;
    return rule.fault(send);
  },

  spoil: (part, fault, times = Infinity) => void network.rules.push({ part, fault, times }),
  mend: () => void network.rules.splice(0),
  count: (part) => network.requests.filter((url) => url.includes(part)).length,

  /** The server answers the next such request at once, but the app gets that reply only on release. */
  hold(part) {
    const [answered, released] = [Promise.withResolvers(), Promise.withResolvers()];
    network.spoil(part, (send) => send().finally(() => answered.resolve() ?? released.promise), 1);
    return { answered: answered.promise, release: released.resolve };
  },

  setAirplaneMode(isOn) {
    network.isDown = isOn;
    phone.isConnected = !isOn;
    emit('connection');
  },
};
