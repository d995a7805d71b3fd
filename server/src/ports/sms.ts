import { formatInstant } from '@mohar/domain/india/dates';
import { romanise } from '@mohar/domain/similarity/romanise';
import { messageFor } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';

/** Indian carriers deliver only registered (DLT) templates. Each is the message `sms.<template>`. */
export const SMS_TEMPLATES = [
  'code',
  'reminder',
  'deadlines',
  'missed',
  'request',
  'objection',
  'attention',
  'call',
  'portfolio',
  'moved',
] as const;

export type SmsTemplate = (typeof SMS_TEMPLATES)[number];

export interface SmsContent {
  template: SmsTemplate;
  /** One for each slot of the English text, in order. Another language takes those that it names. */
  values: string[];
}

export interface SmsMessage extends SmsContent {
  /** In E.164 form. */
  to: string;
  /** The reader's. Null for someone who has not chosen one. */
  language: Language | null;
}

export interface Sms {
  send(message: SmsMessage): Promise<void>;
  /** What the operator must still do before every kind of message can go. */
  setupFaults?: string[];
}

const SLOT = /\{(\w+)\}/g;
const NUMERIC_SLOTS = ['code', 'count', 'ending'];
const SLOT_LENGTH = 40;
const UNWRITABLE_NAME = 'YourMatter';

/** A slot takes 40 Latin letters and digits, and some carriers refuse even a space, so capitals part the words. */
function fitToSlot(value: string): string {
  if (/^[a-z\d]+$/i.test(value)) return value.slice(0, SLOT_LENGTH);
  const latin = value
    .replace(/[™℠'’]/g, '')
    .replaceAll('&', ' and ')
    // People write Masala, not Masaalaa.
    .replace(/[^ -~]+/g, (word) => romanise(word).replace(/([aiu])\1/g, '$1'))
    .normalize('NFKD')
    .replace(/\p{M}/gu, '');
  const words = (latin.match(/[a-z\d]+/gi) ?? []).map(
    (word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase(),
  );
  while (words.length > 1 && words.join('').length > SLOT_LENGTH) words.pop();
  return words.join('').slice(0, SLOT_LENGTH) || UNWRITABLE_NAME;
}

/** Such as 11am or 1130am, since a slot takes no colon. */
export function slotTime(instant: Date): string {
  return formatInstant(instant, 'h:mma').replace(/:(00)?/, '');
}

function slotsOf(template: SmsTemplate, language: Language): string[] {
  return messageFor(`sms.${template}`, language).match(SLOT) ?? [];
}

/** In the order of that language's text. */
export function slotValues({ template, values }: SmsContent, language: Language = 'en'): string[] {
  const given = slotsOf(template, 'en');
  return slotsOf(template, language).map((slot) => fitToSlot(values[given.indexOf(slot)] ?? ''));
}

export function smsText(content: SmsContent, language: Language = 'en'): string {
  const values = slotValues(content, language);
  return messageFor(`sms.${content.template}`, language).replace(SLOT, () => values.shift() ?? '');
}

/** As the operator registers it, with a typed tag for each slot. */
export function registeredText(template: SmsTemplate, language: Language): string {
  return messageFor(`sms.${template}`, language).replace(SLOT, (_slot, name: string) =>
    NUMERIC_SLOTS.includes(name) ? '{#numeric#}' : '{#alphanumeric#}',
  );
}
