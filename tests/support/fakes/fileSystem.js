import { phone } from '../phone';

export const Paths = {
  cache: { uri: 'file:///cache' },
  get document() {
    return { uri: phone.documents };
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
  create() {}
}

export class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  async arrayBuffer() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return Uint8Array.from(Buffer.from(phone.files.get(this.uri))).buffer;
  }
  async write(content) {
    phone.files.set(this.uri, typeof content === 'string' ? content : Buffer.from(new Uint8Array(content)));
  }
  delete() {
    phone.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}
