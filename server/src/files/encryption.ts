import { createHmac } from 'node:crypto';
import sodium, { type StateAddress } from 'libsodium-wrappers';
import { LostFile } from '../ports/storage';

// A stored object is a key id, then a libsodium secretstream whose last piece is short and marked final.
// Every piece is bound to the object's storage key, so objects cannot be altered, cut short or swapped unnoticed.

const KEY_ID_BYTES = 8;
const PREAMBLE_BYTES = KEY_ID_BYTES + 24;
const PIECE_BYTES = 64 * 1024;
const SEAL_BYTES = 17;

type Bytes = AsyncIterable<Uint8Array>;

export function keyIdOf(key: Buffer): string {
  return createHmac('sha256', key).update('key id').digest().toString('hex', 0, KEY_ID_BYTES);
}

export function encryptedSize(sizeBytes: number): number {
  return PREAMBLE_BYTES + sizeBytes + (Math.floor(sizeBytes / PIECE_BYTES) + 1) * SEAL_BYTES;
}

/** Whole pieces, then what is left, even if that is nothing. Each is valid only until the next is taken. */
async function* inPieces(source: Bytes, size: number, firstSize: number = size): AsyncIterable<Buffer> {
  const piece = Buffer.allocUnsafe(size);
  let wanted = firstSize;
  let filled = 0;
  for await (let chunk of source) {
    while (filled + chunk.length >= wanted) {
      piece.set(chunk.subarray(0, wanted - filled), filled);
      chunk = chunk.subarray(wanted - filled);
      yield piece.subarray(0, wanted);
      [wanted, filled] = [size, 0];
    }
    piece.set(chunk, filled);
    filled += chunk.length;
  }
  yield piece.subarray(0, filled);
}

export async function* encrypt(plain: Bytes, key: Buffer, storageKey: string): Bytes {
  await sodium.ready;
  const { state, header } = sodium.crypto_secretstream_xchacha20poly1305_init_push(key);
  yield Buffer.concat([Buffer.from(keyIdOf(key), 'hex'), header]);
  for await (const piece of inPieces(plain, PIECE_BYTES)) {
    const tag =
      piece.length < PIECE_BYTES
        ? sodium.crypto_secretstream_xchacha20poly1305_TAG_FINAL
        : sodium.crypto_secretstream_xchacha20poly1305_TAG_MESSAGE;
    yield sodium.crypto_secretstream_xchacha20poly1305_push(state, piece, storageKey, tag);
  }
}

function startDecrypting(preamble: Buffer, keys: Buffer[], storageKey: string): StateAddress {
  const keyId = preamble.toString('hex', 0, KEY_ID_BYTES);
  const key = keys.find((candidate) => keyIdOf(candidate) === keyId);
  if (!key)
    throw new LostFile(`Object ${storageKey} was encrypted with a key that is no longer in the settings`);
  return sodium.crypto_secretstream_xchacha20poly1305_init_pull(preamble.subarray(KEY_ID_BYTES), key);
}

export async function* decrypt(stored: Bytes, keys: Buffer[], storageKey: string): Bytes {
  await sodium.ready;
  let state: StateAddress | undefined;
  for await (const piece of inPieces(stored, PIECE_BYTES + SEAL_BYTES, PREAMBLE_BYTES)) {
    if (piece.length < (state ? SEAL_BYTES : PREAMBLE_BYTES)) break;
    if (!state) {
      state = startDecrypting(piece, keys, storageKey);
      continue;
    }
    const opened = sodium.crypto_secretstream_xchacha20poly1305_pull(state, piece, storageKey);
    if (!opened) break;
    yield opened.message;
    if (opened.tag === sodium.crypto_secretstream_xchacha20poly1305_TAG_FINAL) return;
  }
  throw new LostFile(`Object ${storageKey} is damaged in storage`);
}
