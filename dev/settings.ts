import { createHash } from 'node:crypto';
import type { Settings } from '@mohar/server/src/platform/settings';

/** Made-up values for development and tests. Production has no default for any secret. */
export function localSettings(databaseUrl: string, publicUrl: string): Settings {
  return {
    databaseUrl,
    databasePoolSize: 10,
    publicUrl,
    webUrl: publicUrl,
    webRoot: null,
    secret: 'a secret for development and tests only',
    fileKeys: [createHash('sha256').update('a file key for development and tests only').digest()],
    trustedProxies: 0,
    requestsPerMinute: 1_000_000,
    codesPerClientHour: 1000,
    logLevel: 'error',
    autoAssignSeconds: 600,
    seller: {
      name: 'Example IP Services Private Limited',
      address: '1 Sample Street, Mumbai 400001',
      state: 'Maharashtra',
      gstin: '27AAAAA0000A1Z2',
      chargesGst: true,
    },
    bank: {
      name: 'Example IP Services Private Limited',
      number: '000011112222',
      ifsc: 'EXMP0000001',
      upiId: 'exampleip@example',
    },
    grievance: { name: 'Grievance Officer', email: 'grievance@mohar.example', phone: null },
    relay: null,
  };
}
