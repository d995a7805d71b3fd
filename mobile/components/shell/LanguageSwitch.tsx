import { LANGUAGE_CODES, LANGUAGES } from '@mohar/domain/wording/languages';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { chooseLanguage, shownLanguage } from '@/lib/language/choice';
import { useStore } from '@/lib/store';
import { toast } from '@/lib/toast';
import { Pills } from '../common/Pills';

export function LanguageSwitch(): ReactNode {
  return (
    <Pills
      label={say('common.language')}
      options={LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }))}
      value={useStore(shownLanguage)}
      onChange={(language) => chooseLanguage(language).catch(toast.error)}
      wrap
    />
  );
}
