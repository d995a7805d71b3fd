import { REFUND_TERMS } from '@mohar/domain/privacy/terms-of-use';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { LegalCard } from '@/components/account/LegalCard';
import { SupportContacts } from '@/components/account/SupportContacts';
import { ListRow, QueryState, RowGroup, Screen } from '@/components/common';
import { useOperator } from '@/hooks/usePrivacy';
import { navigate } from '@/lib/navigation/navigate';
import { EnglishGoverns } from '@/components/account/EnglishGoverns';

export default function ContactScreen(): ReactNode {
  const operator = useOperator();
  return (
    <Screen title={say('door.contact')} subtitle={say('door.contact.subtitle')} narrow>
      <QueryState query={operator}>
        {(loaded) => <SupportContacts operator={loaded} title={say('door.contact.reach')} />}
      </QueryState>
      <LegalCard {...REFUND_TERMS} />
      <EnglishGoverns />
      <RowGroup>
        <ListRow
          icon="document-text"
          tone="blue"
          title={say('terms.title')}
          onPress={() => navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="shield-checkmark"
          tone="violet"
          title={say('privacy.title')}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
      </RowGroup>
    </Screen>
  );
}
