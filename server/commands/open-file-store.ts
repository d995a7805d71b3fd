import { systemClock } from '../adapters/system-clock';
import { connectStorage } from '../environment/providers';
import { readFileKeys } from '../environment/settings';
import { FileStore } from '../src/files/file-store';

export function openFileStore(): FileStore {
  return new FileStore({
    ports: { storage: connectStorage(process.env), clock: systemClock },
    settings: { fileKeys: readFileKeys(process.env) },
  });
}
