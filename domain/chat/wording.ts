import { isStaff } from '../access/permissions';
import type { User } from '../accounts/fields';
import { describeCredential } from '../experts/contract';
import { type Day, dayInIndia, daysBetween, formatDay, formatTime, type Instant } from '../india/dates';
import { phrase, say, type Words } from '../wording/phrase';
import { MAX_MESSAGE_LENGTH, type StoredCard, type ThreadSummary } from './contract';

const PREVIEW_LENGTH = 120;
const WORDS_BEFORE_MATCH = 4;
const COUNT_SHOWN_FROM = MAX_MESSAGE_LENGTH - 300;
// Punctuation at the end belongs to the sentence.
const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[\w/=#-])/;

function asOneLine(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

/** One line that stands for a message in the thread list and in a notification. */
export function previewOf({
  body,
  attachment,
  card,
}: {
  body: string;
  attachment?: { name: string } | null;
  card?: StoredCard | null;
}): Words {
  if (body) return asOneLine(body);
  return attachment ? phrase('notices.message.file', { name: attachment.name }) : (card?.title ?? '');
}

/** A text's words, with those that hold a searched word marked. */
export function markMatches(text: string, search: string): { word: string; matches: boolean }[] {
  const wanted = search.toLowerCase().split(/\s+/);
  return text
    .split(/\s+/)
    .map((word) => ({ word, matches: wanted.some((part) => word.toLowerCase().includes(part)) }));
}

/** One line of a long message, starting just before what was searched for. */
export function excerptAround(text: string, search: string): string {
  const words = markMatches(text, search);
  const start = Math.max(0, words.findIndex(({ matches }) => matches) - WORDS_BEFORE_MATCH);
  const kept = words.slice(start).map(({ word }) => word);
  return asOneLine((start > 0 ? '…' : '') + kept.join(' '));
}

/** Whom this user is talking to. */
export function describeOtherParty(
  { client, expert }: ThreadSummary,
  user: User,
): { name: string; standing: string } {
  if (isStaff(user)) return { name: client.name, standing: say('chat.yourClient') };
  if (!expert) return { name: say('chat.yourExpert'), standing: say('chat.notAssigned') };
  return { name: expert.name, standing: describeCredential(expert) };
}

/** A message's text in order, with each web address as a part of its own. */
export function splitAtLinks(body: string): { text: string; isLink: boolean }[] {
  return body.split(WEB_ADDRESS).map((text, index) => ({ text, isLink: index % 2 === 1 }));
}

export function describeChatDay(day: Day, today: Day): string {
  const age = daysBetween(day, today);
  if (age === 0) return say('chat.today');
  if (age === 1) return say('chat.yesterday');
  return age > 1 && age < 7 ? formatDay(day, 'dddd') : formatDay(day);
}

export function describeLastActive(instant: Instant, today: Day): string {
  const day = dayInIndia(instant);
  return day === today ? formatTime(instant) : describeChatDay(day, today);
}

/** What to tell a writer who is near the limit or past it. */
export function describeLength(length: number): string | null {
  if (length < COUNT_SHOWN_FROM) return null;
  const limit = MAX_MESSAGE_LENGTH;
  return length > limit
    ? say('chat.tooLong', { limit, excess: length - limit })
    : say('chat.length', { length, limit });
}
