import * as SecureStore from 'expo-secure-store';

// A call keeps the app running on a locked iPhone, and a backup must not carry a session to another one.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, value, KEYCHAIN);
}
