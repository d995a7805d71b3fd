import type { ClassSuggestion } from '@mohar/domain/classes/contract';
import { classLabel, niceClassOf } from '@mohar/domain/classes/nice-classes';
import { Fragment, type ReactNode, useState } from 'react';
import { Accordion, AppText, Button, ChoiceCard, Stack } from '@/components/common';
import type { LiveAdvice } from '@/hooks/useClasses';
import { messageOf, OfflineError } from '@/lib/api/errors';
import { looksOfClass } from '@/lib/nameCheck/looks';
import { ClassPicker } from './ClassPicker';
import { WordingChips } from './WordingChips';

interface Props {
  advice: LiveAdvice;
  description: string;
  niceClass: number | null;
  onChangeClass: (niceClass: number) => void;
  onChangeDescription: (description: string) => void;
}

type Choice = Omit<ClassSuggestion, 'fit' | 'title'> & { fit: keyof typeof FIT_LABELS };

const FIT_LABELS = { likely: 'Likely', possible: 'Possible', remote: 'Less likely', own: 'Your choice' };

function tagOf({ fit, matchedWords }: Choice): string {
  return matchedWords.length > 0 ? `${FIT_LABELS[fit]}: ${matchedWords.join(', ')}` : FIT_LABELS[fit];
}

function whyNoSuggestions({ data, error, isLooking }: LiveAdvice): string {
  if (error instanceof OfflineError) return 'Suggestions need a connection, but you can browse every class.';
  if (error) return `No class could be suggested. ${messageOf(error)}`;
  if (isLooking) return 'Finding your class…';
  return data
    ? 'We did not recognise those words. Name the product or service itself, or browse the classes.'
    : 'Say what you sell, and the likely classes appear here.';
}

export function ClassSuggestions({
  advice,
  description,
  niceClass,
  onChangeClass,
  onChangeDescription,
}: Props): ReactNode {
  const [browsing, setBrowsing] = useState(false);
  const suggestions = advice.data?.suggestions ?? [];
  const folded = suggestions.filter((each) => each.fit === 'remote' && each.niceClass !== niceClass);
  const shown: Choice[] = suggestions.filter((each) => !folded.includes(each));
  const own: Choice[] =
    niceClass && !shown.some((each) => each.niceClass === niceClass)
      ? [{ niceClass, fit: 'own', matchedWords: [], wordings: [] }]
      : [];

  function pick(picked: number): void {
    setBrowsing(false);
    onChangeClass(picked);
  }

  const renderChoice = (choice: Choice): ReactNode => (
    <Fragment key={choice.niceClass}>
      <ChoiceCard
        {...looksOfClass(choice.niceClass)}
        title={classLabel(choice.niceClass)}
        description={niceClassOf(choice.niceClass).summary}
        tag={tagOf(choice)}
        selected={choice.niceClass === niceClass}
        onPress={() => onChangeClass(choice.niceClass)}
      />
      {choice.niceClass === niceClass && (
        <WordingChips wordings={choice.wordings} description={description} onChange={onChangeDescription} />
      )}
    </Fragment>
  );

  return (
    <Stack>
      {own.length + suggestions.length > 0 && (
        <Stack role="radiogroup" aria-label="Suggestions">
          {[...own, ...shown].map(renderChoice)}
          {folded.length > 0 && (
            <Accordion title={`Less likely (${folded.length})`}>{folded.map(renderChoice)}</Accordion>
          )}
        </Stack>
      )}
      {suggestions.length === 0 && (
        <AppText variant="small" color="muted" aria-live="polite">
          {whyNoSuggestions(advice)}
        </AppText>
      )}
      <Button
        label="Browse all 45 classes"
        icon="shapes-outline"
        variant="outlined"
        compact
        onPress={() => setBrowsing(true)}
      />
      {browsing && <ClassPicker value={niceClass} onPick={pick} onClose={() => setBrowsing(false)} />}
    </Stack>
  );
}
