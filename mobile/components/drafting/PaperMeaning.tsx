import type { Manuscript } from '@mohar/domain/drafting/manuscripts';
import { sentences } from '@mohar/domain/wording/compose';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { phrase, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common';

/** The paper and its expert's summary are in English, so a reader of another language is told what it does. */
export function PaperMeaning({ manuscript }: { manuscript: Manuscript }): ReactNode {
  if (currentLanguage() === 'en') return null;
  return (
    <AppText>
      {word(sentences(phrase(`drafting.meaning.${manuscript}`), phrase('drafting.inEnglish')))}
    </AppText>
  );
}
