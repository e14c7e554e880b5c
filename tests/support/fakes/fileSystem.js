import { phone } from '../phone';

export const Paths = {
  get document() {
    return { uri: phone.documents };
  },
};

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  create() {}
}

export class File extends Directory {
  get exists() {
    return phone.files.has(this.uri);
  }
  get content() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return phone.files.get(this.uri);
  }
  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(this.content)).buffer;
  }
  async copy(destination) {
    phone.files.set(destination.uri, this.content);
  }
  delete() {
    phone.files.delete(this.uri);
  }
}
