import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LostFile, type Storage } from '@mohar/server/src/ports/storage';

export class MemoryStorage implements Storage {
  readonly objects = new Map<string, Buffer>();

  async put(key: string, content: Readable) {
    this.objects.set(key, await buffer(content));
  }

  async get(key: string) {
    const content = this.objects.get(key);
    if (!content) throw new LostFile(`No object ${key}`);
    return Readable.from(content, { objectMode: false });
  }

  async delete(key: string) {
    this.objects.delete(key);
  }
}
