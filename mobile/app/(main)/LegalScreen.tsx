import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { PRIVACY_NOTICE } from '@mohar/domain/privacy/privacy-notice';
import { TERMS_OF_USE } from '@mohar/domain/privacy/terms-of-use';
import type { ReactNode } from 'react';
import { LegalCard } from '@/components/account/LegalCard';
import { AcceptTermsButton } from '@/components/account/NewTerms';
import { AppText, Pills, QueryState, Screen } from '@/components/common';
import { useOperator } from '@/hooks/usePrivacy';
import { useSession } from '@/hooks/useSession';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import { EnglishGoverns } from '@/components/account/EnglishGoverns';
import { say, word } from '@mohar/domain/wording/phrase';

const DOCUMENTS = { terms: TERMS_OF_USE, privacy: PRIVACY_NOTICE };

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const shown = route.params.document === 'privacy' ? 'privacy' : 'terms';
  const { title, inBrief, sections } = DOCUMENTS[shown];
  const operator = useOperator();
  const isAsked = Boolean(useSession()?.user.termsToAccept);
  return (
    <Screen
      title={word(title)}
      subtitle={say('terms.inForce', { day: TERMS_VERSION })}
      narrow
      overlap={
        <>
          <Pills
            label={say('screens.Document')}
            options={Object.entries(DOCUMENTS).map(([value, document]) => ({
              value,
              label: word(document.title),
            }))}
            value={shown}
            onChange={(document) => replace('Legal', { document })}
            wrap
          />
          <AppText weight="medium">{word(inBrief)}</AppText>
        </>
      }
    >
      <EnglishGoverns />
      <QueryState query={operator}>
        {(loaded) => sections(loaded).map((section) => <LegalCard key={section.heading.id} {...section} />)}
      </QueryState>
      {isAsked && <AcceptTermsButton />}
    </Screen>
  );
}
