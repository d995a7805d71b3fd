import type { Settings } from '../src/platform/settings';
import {
  type Environment,
  fileVariables,
  mailVariables,
  readVariables,
  relayVariables,
  serverVariables,
  smsVariables,
  storageVariables,
} from './variables';

function splitList(list: string): string[] {
  return list.split(/[\s,]+/).filter(Boolean);
}

export function readFileKeys(environment: Environment): Buffer[] {
  return splitList(readVariables(fileVariables, environment).FILE_KEYS).map((key) =>
    Buffer.from(key, 'base64'),
  );
}

export function readRelay(environment: Environment): Settings['relay'] {
  const { TURN_URLS, TURN_SECRET } = readVariables(relayVariables, environment);
  return TURN_URLS ? { urls: splitList(TURN_URLS), secret: TURN_SECRET } : null;
}

/** Checks the providers' variables along with the rest, so that every fault is named at once. */
export function readProductionSettings(
  environment: Environment,
): Omit<Settings, 'webRoot'> & { host: string; port: number } {
  const given = readVariables(
    serverVariables.concat(storageVariables).concat(mailVariables).concat(smsVariables),
    environment,
  );
  const { origin } = new URL(given.PUBLIC_URL);
  return {
    host: given.HOST,
    port: given.PORT,
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    publicUrl: origin,
    webUrl: origin,
    secret: given.SECRET,
    fileKeys: readFileKeys(environment),
    trustedProxies: given.TRUSTED_PROXIES,
    requestsPerMinute: given.REQUESTS_PER_MINUTE,
    codesPerClientHour: given.CODES_PER_CLIENT_HOUR,
    logLevel: given.LOG_LEVEL,
    autoAssignSeconds: given.AUTO_ASSIGN_SECONDS,
    seller: {
      name: given.SELLER_NAME,
      address: given.SELLER_ADDRESS,
      state: given.SELLER_STATE,
      gstin: given.SELLER_GSTIN ?? null,
      chargesGst: given.SELLER_CHARGES_GST,
    },
    bank: given.BANK_ACCOUNT_NUMBER
      ? {
          name: given.BANK_ACCOUNT_NAME,
          number: given.BANK_ACCOUNT_NUMBER,
          ifsc: given.BANK_IFSC,
          upiId: given.BANK_UPI_ID ?? null,
        }
      : null,
    grievance: {
      name: given.GRIEVANCE_NAME,
      email: given.GRIEVANCE_EMAIL,
      phone: given.GRIEVANCE_PHONE ?? null,
    },
    relay: readRelay(environment),
  };
}
