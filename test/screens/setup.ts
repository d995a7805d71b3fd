import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { http } from '@/lib/api/client';
import { online } from '@/lib/api/connectivity';
import { currentSession, lastEnding } from '@/lib/api/session';
import { databaseIdle } from '@/lib/offline/database';
import { fakeAdapter, fakeServer, FakeWebSocket } from './fakeServer';
import { emptyEveryTable } from './sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    getRandomValues: (bytes: Uint8Array) => webcrypto.getRandomValues(bytes),
    digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, bytes),
  };
});
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `mohar://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));

process.env.EXPO_PUBLIC_API_URL = 'http://mohar.test';
http.defaults.adapter = fakeAdapter;
// Node has a MessageEvent, and phones do not.
Object.assign(globalThis, { WebSocket: FakeWebSocket, MessageEvent: undefined });
// A screen's code is compiled when it first opens.
configure({ asyncUtilTimeout: 30_000 });

// The whole app runs here, so its cache and socket also update between a test's steps.
const logError = console.error;
console.error = (...details) => {
  if (!String(details[0]).includes('not wrapped in act')) logError(...details);
};

beforeEach(async () => {
  fakeServer.reset();
  currentSession.set(null);
  lastEnding.set(null);
  online.set(true);
  await databaseIdle();
  emptyEveryTable();
});
