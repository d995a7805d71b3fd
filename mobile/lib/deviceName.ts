import { modelName, osName } from 'expo-device';

/** How this session appears in the list of signed-in devices. */
export function deviceName(): string {
  return modelName ?? osName ?? 'Phone';
}
