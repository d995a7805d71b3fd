import type { IndianState } from '@mohar/domain/india/states';
import type { BankAccount } from '@mohar/domain/transfers/contract';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** This server's origin, as phones and browsers reach it. */
  publicUrl: string;
  /** The web app's origin. The same as `publicUrl` when this server serves it. */
  webUrl: string;
  /** The folder of the web build, if this server serves it. */
  webRoot: string | null;
  /** Signs links and hashes one-time codes. */
  secret: string;
  /** 32-byte keys for stored files. The first encrypts; any may decrypt. */
  fileKeys: Buffer[];
  /** How many proxies stand in front, for telling clients' addresses apart. */
  trustedProxies: number;
  requestsPerMinute: number;
  /** Codes that one client address may ask for in an hour. */
  codesPerClientHour: number;
  logLevel: string;
  autoAssignSeconds: number;
  /** GST is charged when there is a GSTIN and `chargesGst` is set. */
  seller: { name: string; address: string; state: IndianState; gstin: string | null; chargesGst: boolean };
  /** Where clients send transfers. */
  bank: BankAccount | null;
  grievance: { name: string; email: string; phone: string | null };
  /** The operator's coturn and its `static-auth-secret`. */
  relay: { urls: string[]; secret: string } | null;
}
