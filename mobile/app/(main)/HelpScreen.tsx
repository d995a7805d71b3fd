import { may } from '@mohar/domain/access/permissions';
import { findHelp } from '@mohar/domain/profile/help';
import { type ReactNode, useState } from 'react';
import { SupportContacts } from '@/components/account/SupportContacts';
import {
  Accordion,
  Columns,
  EmptyState,
  HelpBanner,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SearchBar,
} from '@/components/common';
import { useOperator } from '@/hooks/usePrivacy';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export default function HelpScreen(): ReactNode {
  const { role } = useUser();
  const operator = useOperator();
  const [search, setSearch] = useState('');
  const topics = findHelp(role, search);
  return (
    <Screen title={say('screens.Help')} subtitle={say('menu.hint.Help')}>
      {may({ role }, 'instruct') && (
        <HelpBanner
          icon="chatbubbles"
          title={say('help.expert.title')}
          message={say('help.expert.message')}
          action={{ label: say('help.expert.chat'), onPress: () => navigate('Chat') }}
        />
      )}
      <Columns
        main={
          <>
            <SearchBar label={say('help.search')} value={search} onSearch={setSearch} />
            {topics.map(({ title, answers }) => (
              <RowGroup key={title} title={title}>
                {answers.map(([question, answer]) => (
                  <Accordion key={question} title={question}>
                    {answer}
                  </Accordion>
                ))}
              </RowGroup>
            ))}
            {topics.length === 0 && (
              <EmptyState
                icon="search-outline"
                title={say('help.none.title')}
                message={say('help.none.message')}
              />
            )}
          </>
        }
        side={
          <>
            <QueryState query={operator}>{(loaded) => <SupportContacts operator={loaded} />}</QueryState>
            <RowGroup title={say('help.legal')}>
              <ListRow
                icon="shield-checkmark"
                tone="teal"
                title={say('privacy.title')}
                onPress={() => navigate('Legal', { document: 'privacy' })}
              />
              <ListRow
                icon="document-text"
                tone="blue"
                title={say('terms.title')}
                onPress={() => navigate('Legal', { document: 'terms' })}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
