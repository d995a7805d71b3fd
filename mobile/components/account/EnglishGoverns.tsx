import { currentLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';

export function EnglishGoverns(): ReactNode {
  return currentLanguage() !== 'en' && <Notice icon="language-outline" message={say('terms.translated')} />;
}
