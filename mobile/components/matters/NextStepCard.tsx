import { whatHappensNext } from '@mohar/domain/docket/next-step';
import { statusName } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { ExplainWords } from '@/components/account/ExplainWords';
import { AppText, Button, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { useStartFiling } from '@/hooks/useStartFiling';
import { navigate } from '@/lib/navigation/navigate';

export function NextStepCard({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useUser().role === 'expert';
  const { completeSpecification } = useStartFiling(matter);
  const completion =
    matter.isProvisional &&
    matter.related.find(({ status, applicationNo }) => applicationNo || status !== 'abandoned');
  const next = whatHappensNext(matter, isExpert ? 'expert' : 'owner');
  const deadlines = matter.docket.running.map(({ title }) => title);
  return (
    <SectionCard title="What happens next" icon="compass-outline" tone="orange">
      <AppText color="body">{next}</AppText>
      {completeSpecification && !isExpert && (
        <Button label="File the complete specification" compact onPress={completeSpecification} />
      )}
      {completion && (
        <Button
          label="Open the complete specification"
          variant="outlined"
          compact
          onPress={() => navigate('Matter', { matterId: completion.id })}
        />
      )}
      {!isExpert && <ExplainWords texts={[statusName(matter), next, ...deadlines]} />}
    </SectionCard>
  );
}
