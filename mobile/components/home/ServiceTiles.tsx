import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ActionTile, Grid, SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

const TILES: ServiceType[] = ['trademark', 'copyright', 'patent', 'watch', 'renewal', 'consult'];

function openService(service: ServiceType): void {
  if (service === 'watch') navigate('Watches');
  else if (service === 'renewal') navigate('Renewals');
  else if (service === 'consult') navigate('Calls');
  else navigate('Packages', { service });
}

export function ServiceTiles({ onMore }: { onMore: () => void }): ReactNode {
  return (
    <Stack>
      <SectionHeading
        title={say('home.services')}
        action={{ label: say('home.services.more'), onPress: onMore }}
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
    </Stack>
  );
}
