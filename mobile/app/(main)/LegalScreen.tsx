import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { formatDay } from '@mohar/domain/india/dates';
import { PRIVACY_NOTICE } from '@mohar/domain/privacy/privacy-notice';
import { TERMS_OF_USE } from '@mohar/domain/privacy/terms-of-use';
import type { ReactNode } from 'react';
import { Bullets } from '@/components/account/Bullets';
import { AppText, Card, Pills, QueryState, Screen } from '@/components/common';
import { useOperator } from '@/hooks/usePrivacy';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

const DOCUMENTS = { terms: TERMS_OF_USE, privacy: PRIVACY_NOTICE };
const OPTIONS = Object.entries(DOCUMENTS).map(([value, { title }]) => ({ value, label: title }));

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const shown = route.params.document === 'privacy' ? 'privacy' : 'terms';
  const { title, inBrief, sections } = DOCUMENTS[shown];
  const operator = useOperator();
  return (
    <Screen
      title={title}
      subtitle={`In force from ${formatDay(TERMS_VERSION)}`}
      narrow
      overlap={
        <>
          <Pills
            label="Document"
            options={OPTIONS}
            value={shown}
            onChange={(document) => replace('Legal', { document })}
            wrap
          />
          <AppText weight="medium">{inBrief}</AppText>
        </>
      }
    >
      <QueryState query={operator}>
        {(loaded) =>
          sections(loaded).map(({ heading, text, points }) => (
            <Card key={heading}>
              <AppText variant="subheading" heading>
                {heading}
              </AppText>
              {text ? (
                <AppText color="body" selectable>
                  {text}
                </AppText>
              ) : null}
              {points && <Bullets points={points} />}
            </Card>
          ))
        }
      </QueryState>
    </Screen>
  );
}
