import type { Client } from '@mohar/domain/clients/contract';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { registrationDetails } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import * as Linking from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { ClientHeading } from '@/components/clients/ClientHeading';
import { ClientInvitation } from '@/components/clients/Invitations';
import { AppText, Button, ListScreen, Row, SplitRow, Stack, StatusChip } from '@/components/common';
import { FormSheet } from '@/components/form';
import { MatterCard } from '@/components/matters/MatterCard';
import { ReportButton } from '@/components/portfolio/ReportButton';
import { RegistrationFields } from '@/components/renewals/RegistrationFields';
import { useAddClientMatter, useClient, useClientMatters } from '@/hooks/useClients';
import type { ScreenProps } from '@/lib/navigation/screens';

function WaysToReach({ phone, email }: Client): ReactNode {
  if (!phone && !email) return null;
  return (
    <Row gap="xs" wrap>
      {phone ? (
        <Button
          label={formatMobileNumber(phone)}
          icon="call-outline"
          variant="text"
          compact
          onPress={() => Linking.openURL(`tel:${phone}`)}
        />
      ) : null}
      {email ? (
        <Button
          label={email}
          icon="mail-outline"
          variant="text"
          compact
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
      ) : null}
    </Row>
  );
}

export default function ClientScreen({ route: { params } }: ScreenProps<'Client'>): ReactNode {
  const { clientId } = params;
  const client = useClient(clientId).data;
  const matters = useClientMatters(clientId);
  const addMatter = useAddClientMatter();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScreen
        title={say('clients.one')}
        query={matters}
        overlap={
          client && (
            <Stack>
              <ClientHeading client={client} />
              <WaysToReach {...client} />
              {client.standing !== 'joined' && <ClientInvitation client={client} />}
            </Stack>
          )
        }
        header={
          client && (
            <Row gap="sm" wrap>
              <Button
                label={say('clients.addMatter')}
                icon="add"
                variant="outlined"
                compact
                onPress={() => setIsAdding(true)}
              />
              {client.matters > 0 && <ReportButton clientId={clientId} />}
            </Row>
          )
        }
        empty={{
          icon: 'briefcase-outline',
          title: say('clients.noMatters'),
          message: say('clients.noMatters.message'),
        }}
        renderItem={({ reference, missingDate, ...matter }) => {
          const number = matter.registrationNo ?? matter.applicationNo ?? '';
          const footer = (
            <SplitRow
              gap="sm"
              end={missingDate && <StatusChip tone="red" label={say('tracking.missing.short')} />}
            >
              <AppText variant="label" color="body" grow>
                {reference
                  ? say('clients.reference', { number, reference })
                  : say('clients.number', { number })}
              </AppText>
            </SplitRow>
          );
          return <MatterCard matter={matter} footer={reference || missingDate ? footer : undefined} />;
        }}
      />
      {isAdding && (
        <FormSheet
          title={say('clients.addMatter')}
          message={say('clients.addMatter.message')}
          submitLabel={say('clients.save')}
          schema={registrationDetails}
          defaultValues={{ type: 'trademark', status: 'pending' }}
          onSubmit={(body) => addMatter.mutateAsync({ params: { clientId }, body })}
          onClose={() => setIsAdding(false)}
        >
          {(form) => <RegistrationFields form={form} />}
        </FormSheet>
      )}
    </>
  );
}
