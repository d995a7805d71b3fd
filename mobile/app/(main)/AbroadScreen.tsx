import { priorityStanding } from '@mohar/domain/abroad/standing';
import { takesQuotes } from '@mohar/domain/docket/quotes';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { registrationName } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ForeignFilings } from '@/components/abroad/ForeignFilings';
import { PriorityReminders, PrioritySummary } from '@/components/abroad/PriorityCard';
import { ProtectAbroadSheet } from '@/components/abroad/ProtectAbroadSheet';
import { Button, EmptyState, hasUsableData, QueryState, Screen } from '@/components/common';
import { AddOnOffers } from '@/components/docket/AddOnOffers';
import { QuoteRequests } from '@/components/docket/Quotes';
import { useMay } from '@/hooks/useAccess';
import { useMatter } from '@/hooks/useMatters';
import { navigate, returnTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

function MainAction({ matter, onAsk }: { matter: MatterDetail; onAsk: () => void }): ReactNode {
  if (!takesQuotes(matter))
    return <Button label={say('abroad.quote.call')} onPress={() => navigate('Calls')} />;
  const hasAsked = matter.docket.quoteRequests.some(({ countries }) => countries);
  const hasQuote = matter.docket.offers.some(({ quote }) => quote);
  return (
    <Button
      label={say(hasAsked ? 'abroad.quote.change' : 'abroad.protect')}
      variant={hasAsked || hasQuote ? 'outlined' : 'accent'}
      onPress={onAsk}
    />
  );
}

export default function AbroadScreen({ route: { params } }: ScreenProps<'Abroad'>): ReactNode {
  const query = useMatter(params.matterId);
  const mayBuy = useMay('buy');
  const [isAsking, setAsking] = useState(false);
  const matter = hasUsableData(query) ? query.data : undefined;
  const standing = matter && priorityStanding(matter);
  const shown = matter && standing ? { matter, standing } : null;
  return (
    <Screen
      title={say('abroad.title')}
      subtitle={matter && registrationName(matter)}
      narrow
      onRefresh={query.refetch}
      overlap={shown && <PrioritySummary {...shown} />}
      footer={shown && mayBuy && <MainAction matter={shown.matter} onAsk={() => setAsking(true)} />}
    >
      <QueryState query={query}>
        {(loaded) =>
          shown ? (
            <>
              <AddOnOffers matter={loaded} onlyQuotes />
              <QuoteRequests matter={loaded} onlyAbroad />
              <PriorityReminders {...shown} />
              <ForeignFilings matter={loaded} />
              {isAsking && <ProtectAbroadSheet matter={loaded} onClose={() => setAsking(false)} />}
            </>
          ) : (
            <EmptyState
              icon="earth-outline"
              title={say('abroad.nothing')}
              message={say('abroad.nothing.message')}
              action={{ label: say('abroad.nothing.back'), onPress: () => returnTo('Matter', params) }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
