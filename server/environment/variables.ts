import { existsSync } from 'node:fs';
import {
  choice,
  digits,
  emailAddress,
  line,
  optional,
  verbatim,
  wholeNumber,
  yesOrNo,
} from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { INDIAN_STATES } from '@mohar/domain/india/states';
import { gstinField, stateOfGstin } from '@mohar/domain/invoices/gstin';
import { OTHER_LANGUAGES } from '@mohar/domain/wording/languages';
import { type AnyObjectSchema, type InferType, object, type Schema, type StringSchema } from 'yup';
import { faultInRequest, templateSetting } from '../adapters/gateway-sms';
import { SMS_TEMPLATES } from '../src/ports/sms';

export type Environment = Record<string, string | undefined>;

function address(message: string, protocol: RegExp): StringSchema<string> {
  return line(message, 2000).test(
    'address',
    message,
    (value) => !value || (URL.canParse(value) && protocol.test(value)),
  );
}

function neededWith(other: string, field: StringSchema<string>): Schema<string> {
  return field.when(other, ([value], schema) => (value ? schema : schema.optional()));
}

function isJsonObject(text: string | undefined): boolean {
  return object().json().isValidSync(text);
}

const webAddress = address('an address such as https://mohar.example', /^https?:/);
const MODULE_PATH = 'the path of a file that exists';
const modulePath = optional(line(MODULE_PATH, 2000)).test(
  'exists',
  MODULE_PATH,
  (path) => !path || existsSync(path),
);
const PIN_CODE = /(?<!\p{Nd})\p{Nd}{3} ?\p{Nd}{3}(?!\p{Nd})/u;
const FILE_KEYS = 'one or more keys from `openssl rand -base64 32`, separated by commas';

export const databaseVariables = object({
  DATABASE_URL: line('an address such as postgres://user:password@host:5432/mohar', 2000),
});

export const fileVariables = object({
  FILE_KEYS: line(FILE_KEYS, 2000).matches(/^([\w+/-]{43}=?( ?, ?|$))+$/, FILE_KEYS),
});

export const relayVariables = object({
  TURN_URLS: optional(line('relay addresses such as turn:relay.example:3478, separated by commas', 2000)),
  TURN_SECRET: neededWith('TURN_URLS', verbatim("coturn's static-auth-secret")),
});

export const serverVariables = databaseVariables
  .concat(fileVariables)
  .concat(relayVariables)
  .shape({
    DATABASE_POOL_SIZE: wholeNumber('a number from 8 to 500', 8, 500).default(20),
    PUBLIC_URL: webAddress.matches(
      /^\w+:\/\/[^/?#]+\/?$/,
      'an address with no path, such as https://mohar.example',
    ),
    HOST: line('the address to listen on').default('127.0.0.1'),
    PORT: wholeNumber('a port number', 1, 65535).default(4000),
    TRUSTED_PROXIES: wholeNumber('how many proxies stand in front of the server, 0 for none', 0, 9),
    SECRET: verbatim('a secret from `openssl rand -base64 32`').min(32, 'at least 32 characters'),
    REQUESTS_PER_MINUTE: wholeNumber('a number from 60', 60, 1e9).default(12_000),
    CODES_PER_CLIENT_HOUR: wholeNumber('a number from 1', 1, 1e9).default(200),
    LOG_LEVEL: choice(['debug', 'info', 'warn', 'error']).default('info'),
    AUTO_ASSIGN_SECONDS: wholeNumber('a number of seconds', 0, 1e7).default(600),
    SELLER_NAME: line('the legal name on invoices'),
    SELLER_ADDRESS: line('the address on invoices', 400).matches(PIN_CODE, {
      message: 'an address with its PIN code, on one line, and in single quotes if it has a #',
      excludeEmptyString: true,
    }),
    SELLER_STATE: choice(INDIAN_STATES, 'a state or union territory, such as Maharashtra'),
    SELLER_CHARGES_GST: yesOrNo('true or false'),
    // An issued invoice never changes, so a slip here must be caught first.
    SELLER_GSTIN: neededWith('SELLER_CHARGES_GST', gstinField()).test(
      'state',
      'a GSTIN of the state in SELLER_STATE',
      (gstin, { parent }) => !gstinField().isValidSync(gstin) || stateOfGstin(gstin) === parent.SELLER_STATE,
    ),
    BANK_ACCOUNT_NUMBER: digits('an account number of 9 to 18 digits', /^\d{9,18}$/)
      .optional()
      .test(
        'whole',
        'the account number, since other bank details are set',
        (number, { parent }) =>
          Boolean(number) || !(parent.BANK_ACCOUNT_NAME || parent.BANK_IFSC || parent.BANK_UPI_ID),
      ),
    BANK_ACCOUNT_NAME: neededWith('BANK_ACCOUNT_NUMBER', line('the name on the account')),
    BANK_IFSC: neededWith(
      'BANK_ACCOUNT_NUMBER',
      digits('an IFSC such as SBIN0001234', /^[A-Z]{4}0[A-Z\d]{6}$/).uppercase(),
    ),
    BANK_UPI_ID: optional(line('a UPI ID').matches(/^[\w.-]+@\w+$/, 'a UPI ID such as firm@bank')),
    GRIEVANCE_NAME: line("the grievance officer's name"),
    GRIEVANCE_EMAIL: emailAddress(),
    GRIEVANCE_PHONE: optional(line('a phone number')),
    PAYMENTS_MODULE: modulePath,
    PUSH_MODULE: modulePath,
  });

const timeoutSeconds = wholeNumber('a number of seconds up to 120', 1, 120).default(8);

export const mailVariables = object({
  SMTP_URL: address('an address such as smtps://user:password@host:465', /^smtps?:/),
  MAIL_FROM: line('a sender such as Mohar <no-reply@mohar.example>'),
  SMTP_TIMEOUT_SECONDS: timeoutSeconds,
});

export const smsVariables = object({
  SMS_URL: address("the gateway's address, with placeholders such as {to}", /^https?:/).test(
    'request',
    (url, { parent, createError }) => {
      const fault = URL.canParse(url) && faultInRequest({ url, body: parent.SMS_BODY });
      return !fault || createError({ message: fault });
    },
  ),
  SMS_BODY: optional(line('a JSON or form body with placeholders', 4000)),
  SMS_HEADERS: line('a JSON object of headers', 4000)
    .test('json', 'a JSON object of headers', isJsonObject)
    .default('{}'),
  SMS_SUCCESS_TEXT: optional(line("text in an accepted message's reply")),
  SMS_TEMPLATE_CODE: line('the DLT id of the code template'),
  SMS_TEMPLATE_REMINDER: line('the DLT id of the reminder template'),
  SMS_TEMPLATE_CALL: line('the DLT id of the call template'),
  SMS_TEMPLATE_MOVED: line('the DLT id of the changed-number template'),
  SMS_TEMPLATE_DEADLINES: optional(line('the DLT id of the template for several deadlines')),
  SMS_TEMPLATE_MISSED: optional(line('the DLT id of the missed-deadline template')),
  SMS_TEMPLATE_REQUEST: optional(line('the DLT id of the template that asks for a document')),
  SMS_TEMPLATE_OBJECTION: optional(line('the DLT id of the official-notice template')),
  SMS_TEMPLATE_ATTENTION: optional(line('the DLT id of the attention template')),
  SMS_TEMPLATE_PORTFOLIO: optional(line('the DLT id of the template that invites a client')),
  ...Object.fromEntries(
    OTHER_LANGUAGES.flatMap((language) =>
      SMS_TEMPLATES.map((template) => [
        templateSetting(template, language),
        optional(line("the template's DLT id")),
      ]),
    ),
  ),
  SMS_ENCODING_PLAIN: line("the gateway's flag for plain text").default('0'),
  SMS_ENCODING_UNICODE: line("the gateway's flag for Unicode text").default('1'),
  SMS_TIMEOUT_SECONDS: timeoutSeconds,
});

export const storageVariables = object({
  STORAGE_DIR: line('a folder for stored files, unless S3_ENDPOINT is set', 2000).when(
    'S3_ENDPOINT',
    ([s3], schema) => (s3 ? schema.optional() : schema),
  ),
  S3_ENDPOINT: optional(webAddress),
  S3_REGION: neededWith('S3_ENDPOINT', line("the bucket's region")),
  S3_BUCKET: neededWith('S3_ENDPOINT', line("the bucket's name")),
  S3_ACCESS_KEY_ID: neededWith('S3_ENDPOINT', line("the access key's id")),
  S3_SECRET_ACCESS_KEY: neededWith('S3_ENDPOINT', verbatim('the secret access key')),
});

/** Throws a Refusal that names every missing or wrong variable. A blank one counts as missing. */
export function readVariables<Variables extends AnyObjectSchema>(
  variables: Variables,
  environment: Environment,
): InferType<Variables> {
  const given = Object.keys(variables.fields).map((name) => [name, environment[name] || undefined]);
  return parseInput(variables, Object.fromEntries(given), { now: new Date() });
}
