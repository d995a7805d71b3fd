import { say, word, type Words } from '@mohar/domain/wording/phrase';
import type { Option } from '../controls';

export function optionsOf(table: Record<string, Words | { label: Words; hint: Words }>): Option<string>[] {
  return Object.entries(table).map(([value, words]) =>
    typeof words === 'object' && 'label' in words
      ? { value, label: word(words.label), hint: word(words.hint) }
      : { value, label: word(words) },
  );
}

export function yesOrNoOptions(): Option<boolean>[] {
  return [
    { value: true, label: say('common.yes') },
    { value: false, label: say('common.no') },
  ];
}
