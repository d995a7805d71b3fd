import { consequencesOfDeleting, withdrawFirst } from '@mohar/domain/privacy/deletion';
import { type ReactNode, useState } from 'react';
import { Bullets } from '@/components/account/Bullets';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { MattersToWithdraw } from '@/components/account/MattersToWithdraw';
import { AppText, Button, Notice, QueryState, Screen, SectionCard } from '@/components/common';
import { useHoldings } from '@/hooks/usePrivacy';
import { navigate } from '@/lib/navigation/navigate';
import { downloadMyData } from '@/lib/privacy/downloadMyData';

export default function MyDataScreen(): ReactNode {
  const query = useHoldings();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="My data" subtitle="Take a copy, or delete it" narrow onRefresh={query.refetch}>
      <SectionCard title="Take a copy" icon="archive" tone="blue">
        <AppText color="body">
          One ZIP file with your documents, invoices, matters, chats and profile. A large vault is best
          downloaded on Wi-Fi.
        </AppText>
        <Button label="Download my data" icon="download-outline" onPress={downloadMyData} />
      </SectionCard>
      <QueryState query={query}>
        {(holdings) => (
          <SectionCard title="Delete your account" icon="trash" tone="red">
            {holdings.activeMatters > 0 && (
              <>
                <Notice
                  tone="amber"
                  title={withdrawFirst(holdings.activeMatters)}
                  message="An account cannot be deleted while we are working on something for it."
                />
                <MattersToWithdraw />
              </>
            )}
            <AppText variant="strong" heading>
              What deleting does
            </AppText>
            <Bullets points={consequencesOfDeleting(holdings)} />
            <Button
              label="Delete my account"
              variant="danger"
              disabled={holdings.activeMatters > 0}
              onPress={() => setDeleting(true)}
            />
          </SectionCard>
        )}
      </QueryState>
      <Button
        label="Read the privacy notice"
        variant="text"
        onPress={() => navigate('Legal', { document: 'privacy' })}
      />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
