import { onPhoneReset, phone } from '../phone';

onPhoneReset(() => ({ uploadBytesPerSecond: Infinity }));

/** Sends its body at the phone's speed, and then the whole request by `fetch`, where a test's faults wait. */
export class Upload {
  upload = {};
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  abort() {
    this.isAborted = true;
    this.onabort?.();
  }

  async send(body) {
    for (let left = body.byteLength; (left -= phone.uploadBytesPerSecond) > 0 && !this.isAborted;) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      if (phone.uploadBytesPerSecond > 0) this.upload.onprogress?.();
    }
    if (this.isAborted) return;
    try {
      const response = await fetch(this.url, { method: this.method, headers: this.headers, body });
      Object.assign(this, { status: response.status, responseText: await response.text() });
      this.onload();
    } catch {
      this.onerror();
    }
  }
}
