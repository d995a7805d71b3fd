import { SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { SERVICE_LABELS } from '@mohar/domain/catalogue/wording';
import type { ReactNode } from 'react';
import { ActionTile, Grid, SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

const HINTS: Record<ServiceType, string> = {
  trademark: 'Name or logo',
  copyright: 'Creative work',
  patent: 'Invention',
  watch: 'Spot copies',
  renewal: 'Keep a right',
  consult: 'Video call',
};

function openService(service: ServiceType): void {
  if (service === 'watch') navigate('Watches');
  else if (service === 'renewal') navigate('Renewals');
  else if (service === 'consult') navigate('Calls');
  else navigate('Packages', { service });
}

export function ServiceTiles(): ReactNode {
  return (
    <Stack>
      <SectionHeading title="Services" />
      <Grid minWidth={96} maxColumns={3}>
        {SERVICE_TYPES.map((service) => (
          <ActionTile
            key={service}
            {...SERVICE_LOOKS[service]}
            label={SERVICE_LABELS[service]}
            hint={HINTS[service]}
            onPress={() => openService(service)}
          />
        ))}
      </Grid>
    </Stack>
  );
}
