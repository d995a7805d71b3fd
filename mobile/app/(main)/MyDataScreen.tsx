import { consequencesOfDeleting, withdrawFirst } from '@mohar/domain/privacy/deletion';
import { type ReactNode, useState } from 'react';
import { Bullets } from '@/components/account/Bullets';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { MattersToWithdraw } from '@/components/account/MattersToWithdraw';
import { AppText, Button, Notice, QueryState, Screen, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useHoldings } from '@/hooks/usePrivacy';
import { navigate } from '@/lib/navigation/navigate';
import { downloadMyData } from '@/lib/privacy/downloadMyData';
import { say, word } from '@mohar/domain/wording/phrase';

export default function MyDataScreen(): ReactNode {
  const query = useHoldings();
  const mayDelete = useMay('deleteAccount');
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title={say('screens.MyData')} subtitle={say('myData.subtitle')} narrow onRefresh={query.refetch}>
      <SectionCard title={say('myData.copy.title')} icon="archive" tone="blue">
        <AppText color="body">{say('myData.copy.message')}</AppText>
        <Button label={say('myData.download')} icon="download-outline" onPress={downloadMyData} />
      </SectionCard>
      <QueryState query={query}>
        {(holdings) =>
          mayDelete && (
            <SectionCard title={say('myData.delete.title')} icon="trash" tone="red">
              {holdings.activeMatters > 0 && (
                <>
                  <Notice
                    tone="amber"
                    title={word(withdrawFirst(holdings.activeMatters))}
                    message={say('myData.delete.whileActive')}
                  />
                  <MattersToWithdraw />
                </>
              )}
              <AppText variant="strong" heading>
                {say('myData.effects')}
              </AppText>
              <Bullets points={consequencesOfDeleting(holdings)} />
              <Button
                label={say('myData.delete')}
                variant="danger"
                disabled={holdings.activeMatters > 0}
                onPress={() => setDeleting(true)}
              />
            </SectionCard>
          )
        }
      </QueryState>
      <Button
        label={say('myData.readNotice')}
        variant="text"
        onPress={() => navigate('Legal', { document: 'privacy' })}
      />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
