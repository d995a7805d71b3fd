import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ActionTile, Grid, SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { MoreServicesSheet } from './MoreServicesSheet';

const TILES: ServiceType[] = ['trademark', 'copyright', 'patent', 'watch', 'renewal', 'consult'];

function openService(service: ServiceType): void {
  if (service === 'watch') navigate('Watches');
  else if (service === 'renewal') navigate('Renewals');
  else if (service === 'consult') navigate('Calls');
  else navigate('Packages', { service });
}

export function ServiceTiles(): ReactNode {
  const [showsMore, setShowsMore] = useState(false);
  return (
    <Stack>
      <SectionHeading
        title={say('home.services')}
        action={{ label: say('home.services.more'), onPress: () => setShowsMore(true) }}
      />
      <Grid minWidth={88}>
        {TILES.map((service) => (
          <ActionTile
            key={service}
            {...SERVICE_LOOKS[service]}
            label={trackName(service)}
            hint={say(`${service}.tile`)}
            onPress={() => openService(service)}
          />
        ))}
      </Grid>
      {showsMore && <MoreServicesSheet onClose={() => setShowsMore(false)} />}
    </Stack>
  );
}
