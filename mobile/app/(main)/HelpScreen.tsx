import { may } from '@mohar/domain/access/permissions';
import { findHelp, type HelpAnswer, helpTopics, type HelpTopicId } from '@mohar/domain/profile/help';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SupportContacts } from '@/components/account/SupportContacts';
import {
  Accordion,
  Columns,
  EmptyState,
  HelpBanner,
  type IconName,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SearchBar,
  Sheet,
} from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useOperator } from '@/hooks/usePrivacy';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';

const TOPIC_LOOKS: Record<HelpTopicId, { icon: IconName; tone: Tone }> = {
  choosing: { icon: 'compass-outline', tone: 'blue' },
  filing: { icon: 'briefcase-outline', tone: 'violet' },
  watching: { icon: 'eye-outline', tone: 'amber' },
  payments: { icon: 'card-outline', tone: 'teal' },
  account: { icon: 'person-outline', tone: 'green' },
  glossary: { icon: 'language-outline', tone: 'pink' },
};

function accordionsOf(answers: HelpAnswer[]): ReactNode[] {
  return answers.map(([question, answer]) => (
    <Accordion key={question} title={question}>
      {answer}
    </Accordion>
  ));
}

export default function HelpScreen(): ReactNode {
  const { role } = useUser();
  const operator = useOperator();
  const [search, setSearch] = useState('');
  return (
    <Screen title={say('screens.Help')} subtitle={say('menu.hint.Help')}>
      <Columns
        main={
          <>
            <SearchBar label={say('help.search')} value={search} onSearch={setSearch} />
            {search ? <FoundAnswers answers={findHelp(role, search)} /> : <Topics />}
          </>
        }
        side={
          <>
            {may({ role }, 'instruct') && (
              <HelpBanner
                icon="chatbubbles"
                title={say('help.expert.title')}
                message={say('help.expert.message')}
                action={{ label: say('help.expert.chat'), onPress: () => navigate('Chat') }}
              />
            )}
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

function FoundAnswers({ answers }: { answers: HelpAnswer[] }): ReactNode {
  if (answers.length > 0) return <RowGroup>{accordionsOf(answers)}</RowGroup>;
  return (
    <EmptyState icon="search-outline" title={say('help.none.title')} message={say('help.none.message')} />
  );
}

function Topics(): ReactNode {
  const topics = helpTopics(useUser().role);
  const [openId, setOpenId] = useState<HelpTopicId>();
  const open = topics.find(({ id }) => id === openId);
  return (
    <>
      <RowGroup>
        {topics.map(({ id, title }) => (
          <ListRow key={id} {...TOPIC_LOOKS[id]} title={title} onPress={() => setOpenId(id)} />
        ))}
      </RowGroup>
      {open && (
        <Sheet title={open.title} onClose={() => setOpenId(undefined)}>
          <View>{accordionsOf(open.answers)}</View>
        </Sheet>
      )}
    </>
  );
}
