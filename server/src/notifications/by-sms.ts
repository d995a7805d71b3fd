import {
  type DatedNeed,
  isDated,
  isWaiting,
  type Need,
  type WaitingNeed,
} from '@mohar/domain/notifications/needs';
import { say, word } from '@mohar/domain/wording/phrase';
import type { Sms, SmsContent } from '../ports/sms';
import type { Carrier } from './deliver';

function ofDates(needs: DatedNeed[]): SmsContent | undefined {
  const [first] = needs.toSorted((a, b) => a.lastDay.localeCompare(b.lastDay));
  if (!first) return undefined;
  const day = say('common.day', { day: first.lastDay });
  // The classes of one mark count as one.
  const count = new Set(needs.map(({ about, task, lastDay }) => `${about} ${word(task)} ${lastDay}`)).size;
  const values = [word(first.task), first.about, day];
  if (first.kind === 'missed') return { template: 'missed', values };
  return count === 1
    ? { template: 'reminder', values }
    : { template: 'deadlines', values: [String(count), first.about, day] };
}

function ofWaiting(needs: WaitingNeed[]): SmsContent | undefined {
  const [first] = needs;
  if (!first) return undefined;
  // A slot takes only Latin letters, so what matters most is said in a template's own words.
  if (first.kind === 'request' || first.kind === 'objection')
    return { template: first.kind, values: [first.about] };
  const count = new Set(needs.map(({ key }) => key)).size;
  return { template: 'attention', values: [first.about, say(`notices.sms.${first.kind}`, { count })] };
}

export function smsOf(notices: { sms?: SmsContent | null; needs?: Need[] | null }[]): SmsContent | undefined {
  const needs = notices.flatMap((notice) => notice.needs ?? []);
  return notices[0]?.sms ?? ofDates(needs.filter(isDated)) ?? ofWaiting(needs.filter(isWaiting));
}

export function bySms(sms: Sms): Carrier {
  return {
    channel: 'sms',
    addressOf: ({ phone }) => phone,
    async send(to, notices) {
      const content = smsOf(notices);
      if (content) await sms.send({ to, language: notices[0].language, ...content });
    },
  };
}
