import type { ClassSuggestion } from '@mohar/domain/classes/contract';
import { classLabel, classSummary } from '@mohar/domain/classes/nice-classes';
import { listed } from '@mohar/domain/wording/compose';
import { Fragment, type ReactNode, useState } from 'react';
import { Accordion, AppText, Button, ChoiceCard, Stack } from '@/components/common';
import type { LiveAdvice } from '@/hooks/useClasses';
import { messageOf, OfflineError } from '@/lib/api/errors';
import { looksOfClass } from '@/lib/nameCheck/looks';
import { ClassPicker } from './ClassPicker';
import { WordingChips } from './WordingChips';
import { say, word } from '@mohar/domain/wording/phrase';

export interface ClassAnswers {
  description: string;
  niceClass: number | null;
  onChangeClass: (niceClass: number) => void;
  onChangeDescription: (description: string) => void;
}

type Choice = Omit<ClassSuggestion, 'fit' | 'title'> & { fit: ClassSuggestion['fit'] | 'own' };

function tagOf({ fit, matchedWords }: Choice): string {
  const label = say(`classes.fit.${fit}`);
  const words = matchedWords.map((each) => `“${each}”`);
  return words.length > 0 ? say('classes.fit.for', { fit: label, words: listed(words) }) : label;
}

export function whyNoSuggestions({ data, error, isLooking }: LiveAdvice): string {
  if (error instanceof OfflineError) return say('classes.offline');
  if (error) return say('classes.failed', { problem: messageOf(error) });
  if (isLooking) return say('classes.looking');
  return data ? say('classes.unrecognised') : say('classes.prompt');
}

/** The chosen class is always shown, whether or not it was suggested. */
export function sortChoices(
  { data }: LiveAdvice,
  niceClass: number | null,
): { shown: Choice[]; folded: Choice[] } {
  const suggestions = data?.suggestions ?? [];
  const folded = suggestions.filter((each) => each.fit === 'remote' && each.niceClass !== niceClass);
  const shown: Choice[] = suggestions.filter((each) => !folded.includes(each));
  if (niceClass && !shown.some((each) => each.niceClass === niceClass))
    shown.unshift({ niceClass, fit: 'own', matchedWords: [], wordings: [], wordingSources: [] });
  return { shown, folded };
}

export function ClassSuggestions({
  advice,
  description,
  niceClass,
  onChangeClass,
  onChangeDescription,
}: ClassAnswers & { advice: LiveAdvice }): ReactNode {
  const [browsing, setBrowsing] = useState(false);
  const { shown, folded } = sortChoices(advice, niceClass);

  function pick(picked: number): void {
    setBrowsing(false);
    onChangeClass(picked);
  }

  const renderChoice = (choice: Choice): ReactNode => (
    <Fragment key={choice.niceClass}>
      <ChoiceCard
        {...looksOfClass(choice.niceClass)}
        title={classLabel(choice.niceClass)}
        description={word(classSummary(choice.niceClass))}
        tag={tagOf(choice)}
        selected={choice.niceClass === niceClass}
        onPress={() => onChangeClass(choice.niceClass)}
      />
      {choice.niceClass === niceClass && (
        <WordingChips
          wordings={choice.wordings}
          sources={choice.wordingSources}
          description={description}
          onChange={onChangeDescription}
        />
      )}
    </Fragment>
  );

  return (
    <Stack>
      {shown.length + folded.length > 0 && (
        <Stack role="radiogroup" aria-label={say('classes.suggestions')}>
          {shown.map(renderChoice)}
          {folded.length > 0 && (
            <Accordion title={say('classes.lessLikely', { count: folded.length })}>
              {folded.map(renderChoice)}
            </Accordion>
          )}
        </Stack>
      )}
      {!advice.data?.suggestions.length && (
        <AppText variant="small" color="muted" aria-live="polite">
          {whyNoSuggestions(advice)}
        </AppText>
      )}
      <Button
        label={say('classes.browse')}
        icon="shapes-outline"
        variant="outlined"
        compact
        onPress={() => setBrowsing(true)}
      />
      {browsing && <ClassPicker value={niceClass} onPick={pick} onClose={() => setBrowsing(false)} />}
    </Stack>
  );
}
