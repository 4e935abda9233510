import { fakeDevice } from '../fakeDevice';

function joinUri(base, ...names) {
  return [base.uri ?? base, ...names.map(encodeURIComponent)].join('/');
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(...parts);
  }

  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }

  get exists() {
    return fakeDevice.files.has(this.uri);
  }

  get size() {
    return this.bytesSync().length;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    fakeDevice.files.set(this.uri, new Uint8Array());
  }

  write(content, { append = false, encoding } = {}) {
    const bytes = Buffer.from(content, encoding);
    fakeDevice.files.set(
      this.uri,
      new Uint8Array(Buffer.concat(append ? [this.bytesSync(), bytes] : [bytes])),
    );
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return fakeDevice.files.get(this.uri);
  }

  open() {
    if (this.uri.startsWith('content:')) throw new Error(`A handle on ${this.uri} is unreliable`);
    let offset = 0;
    return {
      readBytes: (length) => this.bytesSync().slice(offset, (offset += length)),
      close: jest.fn(),
    };
  }

  async bytes() {
    return this.bytesSync();
  }

  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  async copy(destination) {
    destination.write(this.bytesSync());
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }

  delete() {
    if (!fakeDevice.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(...parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  create = jest.fn();

  list() {
    return [...fakeDevice.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
