import { consequencesOfDeleting, withdrawFirst } from '@mohar/domain/privacy/deletion';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Bullets } from '@/components/account/Bullets';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { MattersToWithdraw } from '@/components/account/MattersToWithdraw';
import { Button, QueryState, Screen, SectionCard } from '@/components/common';
import { useHoldings } from '@/hooks/usePrivacy';

export default function DeleteAccountScreen(): ReactNode {
  const query = useHoldings();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title={say('screens.DeleteAccount')} narrow onRefresh={query.refetch}>
      <QueryState query={query}>
        {(holdings) => (
          <>
            <SectionCard title={say('myData.effects')} icon="trash" tone="red">
              <Bullets points={consequencesOfDeleting(holdings)} />
            </SectionCard>
            {holdings.activeMatters > 0 ? (
              <SectionCard
                title={word(withdrawFirst(holdings.activeMatters))}
                hint={say('myData.delete.whileActive')}
                tone="amber"
                stripe
              >
                <MattersToWithdraw />
              </SectionCard>
            ) : (
              <Button label={say('myData.delete')} variant="danger" onPress={() => setDeleting(true)} />
            )}
          </>
        )}
      </QueryState>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
