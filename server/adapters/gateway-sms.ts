import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import type { Language } from '@mohar/domain/wording/languages';
import {
  registeredText,
  slotValues,
  type Sms,
  SMS_TEMPLATES,
  type SmsMessage,
  type SmsTemplate,
  smsText,
} from '../src/ports/sms';
import { Unconfirmed } from '../src/ports/unconfirmed';

/** Describes one gateway's request. `url` and `body` hold placeholders such as `{to}`. */
export interface SmsGateway {
  url: string;
  /** With a body the request is a POST; without, a GET. */
  body?: string | null;
  headers: Record<string, string>;
  /** English goes for a template that another language has no id for. With no English id either, it waits among the undelivered. */
  templateIds: Partial<Record<Language, Partial<Record<SmsTemplate, string | null>>>>;
  /** What `{encoding}` becomes for a text in Latin letters, and for any other. */
  encodings: { plain: string; unicode: string };
  /** For gateways that answer 200 to a failure: text that only an accepted message's reply contains. */
  successText?: string | null;
  timeoutMs: number;
}

const GATEWAY_TIMEOUT = 504;
const PLACEHOLDER = /\{(to|to91|to10|templateId|text|encoding|value[1-9])\}/g;

function looksLikeJson(body: string | null | undefined): body is string {
  return /^\s*[[{]/.test(body ?? '');
}

function fill(pattern: string, values: Record<string, string>, encode: (value: string) => string): string {
  return pattern.replace(PLACEHOLDER, (_match, name: string) => encode(values[name] ?? ''));
}

/** Why a request described so could never deliver a message. */
export function faultInRequest({ url, body }: Pick<SmsGateway, 'url' | 'body'>): string | undefined {
  const request = `${url} ${body ?? ''}`;
  const unknown = /\{\w+\}/.exec(request.replace(PLACEHOLDER, '0'));
  if (unknown) return `${unknown[0]}, here or in SMS_BODY, is not a placeholder`;
  if (!/\{to(91|10)?\}/.test(request)) return '{to}, {to91} or {to10}, here or in SMS_BODY';
  if (!/\{(text|value1)\}/.test(request)) return '{text} or {value1}, here or in SMS_BODY';
  const { username, password } = new URL(url);
  if (username || password) return 'no user or password before the host; put them in SMS_HEADERS';
  try {
    if (looksLikeJson(body)) JSON.parse(body.replace(PLACEHOLDER, '1'));
    return undefined;
  } catch {
    return 'its SMS_BODY is not valid JSON';
  }
}

/** Such as SMS_TEMPLATE_CODE, or SMS_TEMPLATE_CODE_HI. */
export function templateSetting(template: SmsTemplate, language: Language): string {
  return `SMS_TEMPLATE_${template}${language === 'en' ? '' : `_${language}`}`.toUpperCase();
}

function askToRegister(template: SmsTemplate): string {
  return `${templateSetting(template, 'en')} is not set, so these messages cannot go. Register this template and set its id: ${registeredText(template, 'en')}`;
}

/** Registering takes days, so until then these go in the `attention` template, which calls them by this word. */
const ALSO_ATTENTION: Partial<Record<SmsTemplate, string>> = { request: 'request', objection: 'notice' };

/** Unlike fetch, this can tell a gateway that was never reached from one that took the message and fell silent. */
async function ask(
  url: string,
  options: http.RequestOptions,
  body?: string,
): Promise<{ status: number; answer: string }> {
  const request = (new URL(url).protocol === 'https:' ? https : http).request(url, options);
  let isHandedOver = false;
  request.end(body, () => (isHandedOver = true));
  try {
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    request.on('error', (error) => response.destroy(error));
    return { status: response.statusCode ?? 0, answer: await text(response) };
  } catch (error) {
    const reason = options.signal?.aborted ? options.signal.reason : error;
    throw isHandedOver ? new Unconfirmed(String(reason)) : reason;
  }
}

export function createGatewaySms({
  url,
  body,
  headers,
  templateIds,
  encodings,
  successText,
  timeoutMs,
}: SmsGateway): Sms {
  const isJson = looksLikeJson(body);
  const encodeInBody = isJson
    ? (value: string): string => JSON.stringify(value).slice(1, -1)
    : encodeURIComponent;
  const requestHeaders = new Headers(headers);
  if (body)
    requestHeaders.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded');

  const isRegistered = (template: SmsTemplate): boolean => Boolean(templateIds.en?.[template]);
  const standInFor = (template: SmsTemplate): string | undefined =>
    !isRegistered(template) && isRegistered('attention') ? ALSO_ATTENTION[template] : undefined;

  function asRegistered(message: SmsMessage): SmsMessage {
    const waiting = standInFor(message.template);
    return waiting ? { ...message, template: 'attention', values: [...message.values, waiting] } : message;
  }

  return {
    setupFaults: SMS_TEMPLATES.filter((template) => !isRegistered(template) && !standInFor(template)).map(
      askToRegister,
    ),
    async send(given) {
      const message = asRegistered(given);
      const wanted = message.language ?? 'en';
      const language = templateIds[wanted]?.[message.template] ? wanted : 'en';
      const templateId = templateIds[language]?.[message.template];
      if (!templateId) throw new Error(askToRegister(message.template));
      const whole = smsText(message, language);
      const values = {
        to: message.to,
        to91: message.to.slice(1),
        to10: message.to.slice(3),
        templateId,
        text: whole,
        encoding: /^\p{ASCII}*$/u.test(whole) ? encodings.plain : encodings.unicode,
        ...Object.fromEntries(
          slotValues(message, language).map((value, index) => [`value${index + 1}`, value]),
        ),
      };
      const { status, answer } = await ask(
        fill(url, values, encodeURIComponent),
        {
          method: body ? 'POST' : 'GET',
          headers: { accept: '*/*', 'user-agent': 'Mohar', ...Object.fromEntries(requestHeaders) },
          signal: AbortSignal.timeout(timeoutMs),
          // A kept connection that has died would look like a gateway falling silent.
          agent: false,
        },
        body ? fill(body, values, encodeInBody) : undefined,
      );
      if (status === GATEWAY_TIMEOUT) throw new Unconfirmed(`The SMS gateway timed out (HTTP ${status})`);
      // The reply is left out of the error because gateways echo the message, code and all.
      if (status >= 300 || !answer.includes(successText ?? '')) {
        throw new Error(`The SMS gateway did not accept the message (HTTP ${status})`);
      }
    },
  };
}
