import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AskForEmail } from '@/components/account/AskForEmail';
import { NextCall } from '@/components/calls/NextCall';
import { Columns, QueryState, Screen } from '@/components/common';
import { HomeDeadlines } from '@/components/docket/HomeDeadlines';
import { ActiveMatters } from '@/components/home/ActiveMatters';
import { FirstFiling } from '@/components/home/FirstFiling';
import { Greeting } from '@/components/home/Greeting';
import { MoreHelp } from '@/components/home/MoreHelp';
import { NeedsYou } from '@/components/home/NeedsYou';
import { PortfolioFigures } from '@/components/home/PortfolioFigures';
import { ServiceTiles } from '@/components/home/ServiceTiles';
import { SmsReminderNotice } from '@/components/home/SmsReminderNotice';
import { UnfinishedDrafts } from '@/components/home/UnfinishedDrafts';
import { HomeNameCheck } from '@/components/nameCheck/HomeNameCheck';
import { DueRenewals } from '@/components/renewals/DueRenewals';
import { useHome } from '@/hooks/useMatters';
import { useResponsive } from '@/hooks/useResponsive';

const FEW_MATTERS = 3;

export default function HomeScreen(): ReactNode {
  const query = useHome();
  const home = query.data;
  const figures = home && (home.hasPaid || home.counts.all > 0) && <PortfolioFigures home={home} />;
  // On a phone, totals would push a newcomer's only matter off the screen.
  const figuresLead = useResponsive().isWide || (home?.counts.all ?? 0) > FEW_MATTERS;
  return (
    <Screen
      title={say('screens.Home')}
      subtitle={say('menu.hint.Home')}
      overlap={<Greeting home={home} />}
      onRefresh={query.refetch}
    >
      {home && <NeedsYou home={home} />}
      {home && <AskForEmail hasPaid={home.hasPaid} />}
      {figuresLead && figures}
      <SmsReminderNotice />
      <Columns
        main={
          <>
            {home && <NextCall call={home.nextCall} />}
            {home && <HomeDeadlines home={home} />}
            {/* The renewal tile already shows a single renewal. */}
            {home && home.renewals.due.count > 1 && (
              <DueRenewals title={say('home.toRenew')} shown={3} list={home.renewals.due} />
            )}
            {/* Drafts are on the device, so they show even when the server cannot be reached. */}
            <UnfinishedDrafts />
            <QueryState query={query}>
              {(loaded) => (loaded.counts.all === 0 ? <FirstFiling /> : <ActiveMatters home={loaded} />)}
            </QueryState>
          </>
        }
        side={
          <>
            {!figuresLead && figures}
            <ServiceTiles />
            <MoreHelp />
            <HomeNameCheck />
          </>
        }
      />
    </Screen>
  );
}
