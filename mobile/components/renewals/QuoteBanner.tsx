import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { HelpBanner } from '@/components/common';
import { AddOnOffers } from '@/components/docket/AddOnOffers';
import { AskForQuoteSheet, QuoteRequests } from '@/components/docket/Quotes';

/** For work that no package covers. */
export function QuoteBanner({ matter }: { matter: MatterDetail }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <AddOnOffers matter={matter} onlyQuotes />
      <QuoteRequests matter={matter} />
      <HelpBanner
        icon="pricetag-outline"
        title={say('renewals.noPackage')}
        message={say('renewals.noPackage.hint')}
        action={{ label: say('quotes.ask'), onPress: () => setAsking(true) }}
      />
      {isAsking && <AskForQuoteSheet matter={matter} onClose={() => setAsking(false)} />}
    </>
  );
}
