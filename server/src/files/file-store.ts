import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { notFound } from '@mohar/domain/contract/refusal';
import { addMilliseconds, HOUR_MS } from '@mohar/domain/india/dates';
import { Outage } from '../platform/outage';
import type { Settings } from '../platform/settings';
import { inTransaction, type Work } from '../platform/work';
import type { Ports } from '../ports';
import { LostFile } from '../ports/storage';
import { decrypt, encrypt, encryptedSize, keyIdOf } from './encryption';
import { transformed } from './transformed';

export interface FileContent {
  sizeBytes: number;
  open(): Readable | Promise<Readable>;
}

/** How long a new file waits for a row to hold it. */
const RESERVATION_MS = HOUR_MS;

function blameStorage(error: Error): never {
  throw error instanceof LostFile ? error : new Outage(error);
}

/** Nothing in place of a lost file. While storage is down it still fails. */
export function unlessLost<Content>(reading: Promise<Content>): Promise<Content | undefined> {
  return reading.catch((error: unknown) => {
    if (error instanceof LostFile) return undefined;
    throw error;
  });
}

/** The one store for every file. Storage only ever sees what this has encrypted. */
export class FileStore {
  private readonly ports: Pick<Ports, 'storage' | 'clock'>;
  private readonly keys: Buffer[];
  private readonly currentKey: Buffer;
  readonly currentKeyId: string;

  constructor(host: { ports: Pick<Ports, 'storage' | 'clock'>; settings: Pick<Settings, 'fileKeys'> }) {
    const [currentKey] = host.settings.fileKeys;
    if (!currentKey) throw new Error('The settings name no file key');
    this.ports = host.ports;
    this.keys = host.settings.fileKeys;
    this.currentKey = currentKey;
    this.currentKeyId = keyIdOf(currentKey);
  }

  /** Returns the file's id. Unless a row holds that id within an hour, the file is swept away. */
  async save({ db }: Work, content: Buffer | FileContent): Promise<string> {
    if (db.isTransaction) throw new Error('Save a file outside the transaction: a rollback would orphan it');
    const file = Buffer.isBuffer(content)
      ? { sizeBytes: content.length, open: () => Readable.from(content) }
      : content;
    const [id, storageKey] = [crypto.randomUUID(), crypto.randomUUID()];
    // A slow upload or a long import began well before now.
    const reservedUntil = addMilliseconds(this.ports.clock.now(), RESERVATION_MS);
    await db
      .insertInto('files')
      .values({ id, storageKey, sizeBytes: file.sizeBytes, keyId: this.currentKeyId, reservedUntil })
      .execute();
    const encrypted = transformed(await file.open(), (plain) => encrypt(plain, this.currentKey, storageKey));
    try {
      await this.ports.storage.put(storageKey, encrypted, encryptedSize(file.sizeBytes)).catch(blameStorage);
    } finally {
      encrypted.destroy();
    }
    return id;
  }

  /** Gives a file a new object, for every row that holds it. */
  async replace(work: Work, fileId: string, content: FileContent): Promise<void> {
    // Some S3 servers lose an object when a put over it fails. So it is saved apart, the two rows trade
    // objects, and the sweep removes the old one.
    const copyId = await this.save(work, content);
    await inTransaction(work, async ({ db }) => {
      const pair = await db
        .selectFrom('files')
        .select(['id', 'storageKey', 'keyId'])
        .where('id', 'in', [fileId, copyId])
        .forNoKeyUpdate()
        .execute();
      if (pair.length < 2) throw new Error('It was deleted while it was being copied');
      for (const { id, ...object } of pair) {
        await db
          .updateTable('files')
          .set(object)
          .where('id', '=', id === fileId ? copyId : fileId)
          .execute();
      }
      await db.updateTable('files').set({ reservedUntil: null }).where('id', '=', copyId).execute();
    });
  }

  async find({ db }: Work, fileId: string): Promise<FileContent> {
    const { storageKey, sizeBytes } = await db
      .selectFrom('files')
      .select(['storageKey', 'sizeBytes'])
      .where('id', '=', fileId)
      .executeTakeFirstOrThrow(() => notFound('file'));
    return {
      sizeBytes,
      open: async () =>
        transformed(await this.ports.storage.get(storageKey).catch(blameStorage), (stored) =>
          decrypt(stored, this.keys, storageKey),
        ),
    };
  }

  async open(work: Work, fileId: string): Promise<Readable> {
    return (await this.find(work, fileId)).open();
  }

  async read(work: Work, fileId: string): Promise<Buffer> {
    return buffer(await this.open(work, fileId));
  }

  /** Reads it through, since damage can lie anywhere. */
  async isWhole(work: Work, fileId: string): Promise<boolean> {
    const reading = this.open(work, fileId).then((content) => finished(content.resume()));
    return (await unlessLost(reading.then(() => true))) ?? false;
  }

  /** Removes those that no row holds. If storage fails, their rows stay for the next sweep. */
  discard(work: Work, fileIds: string[]): Promise<void> {
    return inTransaction(work, async ({ db }) => {
      const unheld = await db
        .deleteFrom('files')
        .where('id', 'in', fileIds)
        .where('holders', '=', 0)
        .returning('storageKey')
        .execute();
      await Promise.all(unheld.map(({ storageKey }) => this.ports.storage.delete(storageKey)));
    });
  }
}
