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

export default function HelpScreen(): ReactNode {
  const { role } = useUser();
  const operator = useOperator();
  const [search, setSearch] = useState('');
  const topics = findHelp(role, search);
  return (
    <Screen title="Help" subtitle="Answers, and how to reach us">
      {role === 'applicant' && (
        <HelpBanner
          icon="chatbubbles"
          title="A question about your matter?"
          message="Your expert knows it best."
          action={{ label: 'Open Chat', onPress: () => navigate('Chat') }}
        />
      )}
      <Columns
        main={
          <>
            <SearchBar label="Search help" value={search} onSearch={setSearch} />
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
                title="No answer found"
                message="Try other words, or write to us."
              />
            )}
          </>
        }
        side={
          <>
            <QueryState query={operator}>{(loaded) => <SupportContacts operator={loaded} />}</QueryState>
            <RowGroup title="Legal">
              <ListRow
                icon="shield-checkmark"
                tone="teal"
                title="Privacy notice"
                onPress={() => navigate('Legal', { document: 'privacy' })}
              />
              <ListRow
                icon="document-text"
                tone="blue"
                title="Terms of use"
                onPress={() => navigate('Legal', { document: 'terms' })}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
