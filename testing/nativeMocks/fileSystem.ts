// expo-file-system. Every operation except `move` is synchronous.
import { CACHE_URI, DOCUMENT_URI, phone, readFile } from './phone';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class Directory {
  readonly uri: string;

  constructor(parent: string | Directory, name = '') {
    const parentUri = typeof parent === 'string' ? parent : parent.uri;
    this.uri = `${parentUri}${name}`.replace(/\/?$/, '/');
  }

  private listDescendantUris(): string[] {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists() {
    return this.listDescendantUris().length > 0;
  }

  create(): void {}

  list(): File[] {
    if (!this.exists) throw new Error(`no such directory: ${this.uri}`);
    return this.listDescendantUris()
      .filter((uri) => !uri.slice(this.uri.length).includes('/'))
      .map((uri) => new File(uri));
  }

  delete(): void {
    if (!this.exists) throw new Error(`no such directory: ${this.uri}`);
    this.listDescendantUris().forEach((uri) => phone.files.delete(uri));
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly uri: string) {}

  readBytes(length: number): Uint8Array {
    const bytes = readFile(this.uri).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    phone.files.set(this.uri, new Uint8Array(Buffer.concat([readFile(this.uri), bytes])));
  }

  close(): void {}
}

export class File {
  constructor(public uri: string) {}

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  get name() {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`file already exists: ${this.uri}`);
    phone.files.set(this.uri, new Uint8Array());
  }

  open(): FileHandle {
    // A content provider can serve a pipe, on which setting `offset` fails.
    if (!this.uri.startsWith('file://')) throw new Error(`not seekable: ${this.uri}`);
    readFile(this.uri);
    return new FileHandle(this.uri);
  }

  async move(destination: File, options: { overwrite?: boolean }): Promise<void> {
    await Promise.resolve();
    const bytes = readFile(this.uri);
    destination.create(options);
    phone.files.set(destination.uri, bytes);
    this.delete();
    this.uri = destination.uri;
  }

  delete(): void {
    if (!phone.files.delete(this.uri)) throw new Error(`no such file: ${this.uri}`);
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
  availableDiskSpace: 8e9,
};
