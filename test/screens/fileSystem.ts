/** Takes the place of expo-file-system. Files are kept by address. */
export const disk = new Map<string, Uint8Array>();

const writtenAt = new WeakMap<Uint8Array, number>();

export const Paths = { cache: 'cache', document: 'documents' };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  exists = true;

  create() {}

  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  delete() {
    for (const { uri } of this.list()) disk.delete(uri);
  }
}

export class File extends Entry {
  contentUri = `content://${this.uri}`;
  parentDirectory = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));

  static async downloadFileAsync(url: string, destination: File) {
    destination.write(Buffer.from(url));
    return destination;
  }

  get exists() {
    return disk.has(this.uri);
  }

  get lastModified() {
    return writtenAt.get(disk.get(this.uri)) ?? 0;
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return disk.get(this.uri);
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    writtenAt.set(bytes, Date.now());
    disk.set(this.uri, bytes);
  }
}
