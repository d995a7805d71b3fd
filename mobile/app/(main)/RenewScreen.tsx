import type { MatterDetail } from '@mohar/domain/overview/contract';
import { nextToOrder } from '@mohar/domain/renewals/standing';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, SectionCard } from '@/components/common';
import { RegistrationScreen } from '@/components/renewals/RegistrationScreen';
import { RenewalOffer } from '@/components/renewals/RenewalOffer';
import { RenewalStatus } from '@/components/renewals/RenewalStatus';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

function Renewal({ matter }: { matter: MatterDetail }): ReactNode {
  const standing = nextToOrder(matter, matter.renewals.underWay, matter.today);
  return (
    <>
      <SectionCard title={say('story.title')} icon="calendar-outline" tone="orange">
        <RenewalStatus matter={matter} />
        {standing?.period === 'lapsed' && matter.type === 'trademark' && (
          <Button
            label={say('renewals.fileAgain')}
            onPress={() => navigate('Packages', { service: 'trademark' })}
          />
        )}
      </SectionCard>
      {standing && standing.period !== 'not_open' && <RenewalOffer matter={matter} standing={standing} />}
      <Button
        label={say('renewals.open')}
        variant="text"
        onPress={() => navigate('Matter', { matterId: matter.id })}
      />
    </>
  );
}

export default function RenewScreen({ route }: ScreenProps<'Renew'>): ReactNode {
  return (
    <RegistrationScreen
      matterId={route.params.matterId}
      title={say('screens.Renew')}
      subtitle={say('renewals.renew.subtitle')}
    >
      {(matter) => <Renewal matter={matter} />}
    </RegistrationScreen>
  );
}
