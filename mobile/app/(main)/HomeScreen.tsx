import type { HomeOverview } from '@mohar/domain/overview/contract';
import { greetingAt } from '@mohar/domain/overview/greeting';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AskForEmail } from '@/components/account/AskForEmail';
import { NextCall } from '@/components/calls/NextCall';
import { Columns, Grid, ListRow, QueryState, RowGroup, Screen } from '@/components/common';
import { HomeDeadlines } from '@/components/docket/HomeDeadlines';
import { ActiveMatters } from '@/components/home/ActiveMatters';
import { FirstFiling } from '@/components/home/FirstFiling';
import { MoreServicesSheet } from '@/components/home/MoreServicesSheet';
import { NeedsYou } from '@/components/home/NeedsYou';
import { ServiceTiles } from '@/components/home/ServiceTiles';
import { SmsReminderNotice } from '@/components/home/SmsReminderNotice';
import { Standing } from '@/components/home/Standing';
import { UnfinishedDrafts } from '@/components/home/UnfinishedDrafts';
import { NextRenewalTile } from '@/components/renewals/NextRenewalTile';
import { UnreadAlertsTile } from '@/components/watch/UnreadAlertsTile';
import { useHome } from '@/hooks/useMatters';
import { useNow } from '@/hooks/useNow';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';

export default function HomeScreen(): ReactNode {
  const query = useHome();
  const home = query.data;
  const { name } = useUser();
  const now = useNow();
  // Kept here, since the tiles move about as matters change.
  const [showsMore, setShowsMore] = useState(false);
  const tiles = <ServiceTiles onMore={() => setShowsMore(true)} />;
  return (
    <Screen
      title={say('screens.Home')}
      subtitle={greetingAt(now, name)}
      overlap={home && <Lead home={home} />}
      onRefresh={query.refetch}
    >
      {home?.nextCall && <NextCall call={home.nextCall} />}
      {/* Drafts are on the device, so they show even when the server cannot be reached. */}
      <UnfinishedDrafts />
      {home && home.counts.all > 0 ? (
        <Portfolio home={home} tiles={tiles} />
      ) : (
        <>
          <QueryState query={query}>{(loaded) => loaded.hasPaid && <Figures home={loaded} />}</QueryState>
          {tiles}
        </>
      )}
      <SmsReminderNotice />
      {home?.hasPaid && <AskForEmail />}
      {showsMore && <MoreServicesSheet onClose={() => setShowsMore(false)} />}
    </Screen>
  );
}

function Lead({ home }: { home: HomeOverview }): ReactNode {
  if (home.needs.count > 0) return <NeedsYou home={home} />;
  return home.counts.all === 0 ? <FirstFiling /> : <Standing counts={home.counts} />;
}

function Figures({ home }: { home: HomeOverview }): ReactNode {
  return (
    <Grid minWidth={130}>
      <NextRenewalTile home={home} />
      <UnreadAlertsTile home={home} />
    </Grid>
  );
}

function Portfolio({ home, tiles }: { home: HomeOverview; tiles: ReactNode }): ReactNode {
  const { isDesktop } = useResponsive();
  const work = (
    <>
      <ActiveMatters home={home} />
      <HomeDeadlines home={home} />
    </>
  );
  const services = (
    <>
      <Figures home={home} />
      {tiles}
      <RowGroup>
        <ListRow
          icon="search"
          tone="blue"
          title={say('screens.NameCheck')}
          hint={say('home.checkName')}
          onPress={() => navigate('NameCheck')}
        />
      </RowGroup>
    </>
  );
  // On a phone, “Needs you” has already named the matters that count.
  const servicesLead = home.matters.length === 0 || (home.needs.count > 0 && !isDesktop);
  return servicesLead ? (
    <>
      {services}
      {work}
    </>
  ) : (
    <Columns main={work} side={services} />
  );
}
