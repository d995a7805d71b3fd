import type { MessageId, Phrase } from '../wording/phrase';
import type { MarkWord } from './mark-words';
import type { Ground } from './warning';

/** `values` fill the ground's messages, beside the words themselves. */
export function warningOf(
  ground: Ground['ground'],
  isBarred: boolean,
  found: readonly MarkWord[],
  values: Record<string, string> = {},
): Ground {
  const words = found.map(({ typed }) => typed);
  const filled = (id: MessageId): Phrase => ({ id, values: { ...values, words: words.join(' ') } });
  return {
    ground,
    severity: isBarred ? 'high' : 'medium',
    title: filled(`grounds.${ground}.title`),
    explanation: filled(`grounds.${ground}.why`),
    words,
    provision: filled(`grounds.${ground}.law`),
    suggestion: filled(`grounds.${ground}.remedy`),
  };
}
