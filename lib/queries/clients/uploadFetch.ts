import { MINUTE } from '@/constants/durations';
import { watchSilence } from './timeout';

// Longer than for a read: progress counts what the system has taken, and on one bar its buffer drains slowly.
const SILENCE_LIMIT = MINUTE;

/** For the SDK's `fetch` option. Only XMLHttpRequest tells whether an upload is still moving. */
export const uploadFetch: typeof fetch = (url, { method = 'POST', headers, body } = {}) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const silence = watchSilence(() => request.abort(), SILENCE_LIMIT);
    request.upload.onprogress = silence.heard;
    request.onerror = request.onabort = () => {
      silence.stop();
      reject(new TypeError('The upload was cut off.'));
    };
    request.onload = () => {
      silence.stop();
      resolve(new Response(request.responseText || null, { status: request.status }));
    };
    request.open(method, String(url));
    new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.send(body as ArrayBuffer);
  });
