/** Takes the place of expo-file-system. Files are kept by address. */
export const disk = new Map<string, Uint8Array>();

export const Paths = { cache: 'cache' };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  exists = true;

  create() {}

  delete() {
    for (const uri of disk.keys()) if (uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class File extends Entry {
  contentUri = `content://${this.uri}`;
  parentDirectory = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));

  static async downloadFileAsync(url: string, destination: File) {
    destination.write(Buffer.from(url));
    return destination;
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return disk.get(this.uri);
  }

  write(bytes: Uint8Array) {
    disk.set(this.uri, bytes);
  }
}
