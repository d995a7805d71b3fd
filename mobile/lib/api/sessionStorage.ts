import { readSecret, writeSecret } from './secrets';

const KEY = 'mohar.session';

export function readStoredSession(): Promise<string | null> {
  return readSecret(KEY);
}

export function writeStoredSession(json: string | null): Promise<void> {
  return writeSecret(KEY, json);
}
