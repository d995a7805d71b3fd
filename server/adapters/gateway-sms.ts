import { slotValues, type Sms, type SmsTemplate, smsText } from '../src/ports/sms';

/** Describes one gateway's request. `url` and `body` hold placeholders such as `{to}`. */
export interface SmsGateway {
  url: string;
  /** With a body the request is a POST; without, a GET. */
  body?: string | null;
  headers: Record<string, string>;
  templateIds: Record<SmsTemplate, string>;
  /** For gateways that answer 200 to a failure: text that only an accepted message's reply contains. */
  successText?: string | null;
  timeoutMs: number;
}

const PLACEHOLDER = /\{(to|to91|to10|templateId|text|value[1-9])\}/g;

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
  // fetch refuses such an address with an error that quotes it, code and all.
  const { username, password } = new URL(url);
  if (username || password) return 'no user or password before the host; put them in SMS_HEADERS';
  try {
    if (looksLikeJson(body)) JSON.parse(body.replace(PLACEHOLDER, '1'));
    return undefined;
  } catch {
    return 'its SMS_BODY is not valid JSON';
  }
}

export function createGatewaySms({
  url,
  body,
  headers,
  templateIds,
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

  return {
    async send(message) {
      const values = {
        to: message.to,
        to91: message.to.slice(1),
        to10: message.to.slice(3),
        templateId: templateIds[message.template],
        text: smsText(message),
        ...Object.fromEntries(slotValues(message).map((value, index) => [`value${index + 1}`, value])),
      };
      const response = await fetch(fill(url, values, encodeURIComponent), {
        method: body ? 'POST' : 'GET',
        headers: requestHeaders,
        body: body ? fill(body, values, encodeInBody) : null,
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The reply is left out of the error because gateways echo the message, code and all.
      const answer = await response.text();
      if (!response.ok || !answer.includes(successText ?? '')) {
        throw new Error(`The SMS gateway did not accept the message (HTTP ${response.status})`);
      }
    },
  };
}
