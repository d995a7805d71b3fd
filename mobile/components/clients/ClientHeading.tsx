import type { Client, ClientStanding } from '@mohar/domain/clients/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Avatar, Row, SplitRow, Stack, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';

const TONES: Record<ClientStanding, Tone> = { uninvited: 'grey', invited: 'blue', joined: 'green' };

export function ClientHeading({ client }: { client: Client }): ReactNode {
  const { name, businessName, standing, matters, undated } = client;
  return (
    <Row align="flex-start">
      <Avatar name={businessName ?? name} size={44} />
      <Stack gap="xxs" grow>
        <SplitRow
          align="flex-start"
          gap="sm"
          end={<StatusChip tone={TONES[standing]} label={say('clients.standing', { standing })} />}
        >
          <AppText variant="subheading" numberOfLines={2} grow>
            {businessName ?? name}
          </AppText>
        </SplitRow>
        <AppText variant="caption">
          {[businessName && name, say('clients.matters', { count: matters })].filter(Boolean).join(' · ')}
        </AppText>
        {undated > 0 && (
          <AppText variant="label" tone="red">
            {say('clients.undated', { count: undated })}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}
