import { pathToFileURL } from 'node:url';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { type Language, LANGUAGE_CODES } from '@mohar/domain/wording/languages';
import { createDiskStorage } from '../adapters/disk-storage';
import { createGatewaySms, templateSetting } from '../adapters/gateway-sms';
import { createS3Storage } from '../adapters/s3-storage';
import { createSmtpMail } from '../adapters/smtp-mail';
import type { Mail } from '../src/ports/mail';
import type { Payments } from '../src/ports/payments';
import type { Push } from '../src/ports/push';
import { type Sms, SMS_TEMPLATES } from '../src/ports/sms';
import type { Storage } from '../src/ports/storage';
import { type Environment, mailVariables, readVariables, smsVariables, storageVariables } from './variables';

export function connectStorage(environment: Environment): Storage {
  const given = readVariables(storageVariables, environment);
  if (!given.S3_ENDPOINT) return createDiskStorage(given.STORAGE_DIR);
  return createS3Storage({
    endpoint: given.S3_ENDPOINT,
    region: given.S3_REGION,
    bucket: given.S3_BUCKET,
    accessKeyId: given.S3_ACCESS_KEY_ID,
    secretAccessKey: given.S3_SECRET_ACCESS_KEY,
  });
}

export function connectMail(environment: Environment): Mail {
  const given = readVariables(mailVariables, environment);
  return createSmtpMail({
    url: given.SMTP_URL,
    from: given.MAIL_FROM,
    timeoutMs: given.SMTP_TIMEOUT_SECONDS * 1000,
  });
}

export function connectSms(environment: Environment): Sms {
  const given = readVariables(smsVariables, environment);
  const settings: Record<string, unknown> = given;
  const idsIn = (language: Language): object =>
    Object.fromEntries(SMS_TEMPLATES.map((name) => [name, settings[templateSetting(name, language)]]));
  return createGatewaySms({
    url: given.SMS_URL,
    body: given.SMS_BODY,
    headers: JSON.parse(given.SMS_HEADERS) as Record<string, string>,
    templateIds: Object.fromEntries(LANGUAGE_CODES.map((language) => [language, idsIn(language)])),
    encodings: { plain: given.SMS_ENCODING_PLAIN, unicode: given.SMS_ENCODING_UNICODE },
    successText: given.SMS_SUCCESS_TEXT,
    timeoutMs: given.SMS_TIMEOUT_SECONDS * 1000,
  });
}

/** An operator's module exports, as its default, a function from the environment to the port. */
async function loadOperatorModule<Port>(
  environment: Environment,
  variable: string,
  methods: (keyof Port & string)[],
): Promise<Port | undefined> {
  const path = environment[variable];
  if (!path) return undefined;
  try {
    const { default: create } = (await import(pathToFileURL(path).href)) as { default: unknown };
    if (typeof create !== 'function') throw new Error('its default export is not a function');
    const port = (await create(environment)) as Port | undefined;
    // A missing `refund` would otherwise show only once money is owed.
    const missing = methods.filter((method) => typeof port?.[method] !== 'function');
    if (missing.length > 0)
      throw new Error(
        `what it returns lacks ${missing.join(', ')}. If it was written for an earlier release, follow the upgrade steps in CHANGELOG.md`,
      );
    return port;
  } catch (error) {
    throw invalidFields({ [variable]: `${path} cannot be used. ${String(error)}` });
  }
}

export function loadPayments(environment: Environment): Promise<Payments | undefined> {
  return loadOperatorModule<Payments>(environment, 'PAYMENTS_MODULE', [
    'start',
    'readConfirmation',
    'lookUp',
    'refund',
    // A module for 0.1.0 lacks this one. Its `refund` returns the whole charge, whatever is asked.
    'lookUpRefund',
  ]);
}

export function loadPush(environment: Environment): Promise<Push | undefined> {
  return loadOperatorModule<Push>(environment, 'PUSH_MODULE', ['send']);
}
