/** Indian carriers deliver only registered (DLT) templates, so nothing sends free text. */
export const SMS_TEMPLATES = {
  code: '{#var#} is your Mohar code. It lasts 5 minutes. Do not share it with anyone.',
  reminder: 'Mohar reminder: {#var#} for {#var#} is due by {#var#}. Open the app to act in time.',
  call: 'Your Mohar call with {#var#} starts at {#var#}. Join it from the app.',
  moved:
    'Your Mohar account has moved to the number ending {#var#}. If this was not you, contact Mohar at once.',
} as const;

export type SmsTemplate = keyof typeof SMS_TEMPLATES;

export interface SmsContent {
  template: SmsTemplate;
  /** One for each slot, in order. */
  values: string[];
}

export interface SmsMessage extends SmsContent {
  /** In E.164 form. */
  to: string;
}

export interface Sms {
  send(message: SmsMessage): Promise<void>;
}

const SLOT_LENGTH = 30;

export function slotValues({ values }: SmsContent): string[] {
  return values.map((value) => [...value].slice(0, SLOT_LENGTH).join(''));
}

export function smsText(content: SmsContent): string {
  const values = slotValues(content);
  return SMS_TEMPLATES[content.template].replaceAll('{#var#}', () => values.shift() ?? '');
}
