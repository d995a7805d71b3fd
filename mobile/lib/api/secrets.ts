import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

// A call keeps the app running on a locked iPhone, and a backup must not carry a session to another one.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives a deleted app. Its files do not, so one marks each secret as this installation's. */
function markOf(key: string): File {
  return new File(Paths.document, key);
}

export async function readSecret(key: string): Promise<string | null> {
  return markOf(key).exists ? SecureStore.getItemAsync(key) : null;
}

export async function writeSecret(key: string, value: string | null): Promise<void> {
  if (value === null) return SecureStore.deleteItemAsync(key);
  await SecureStore.setItemAsync(key, value, KEYCHAIN);
  const mark = markOf(key);
  if (!mark.exists) mark.create();
}
