import type { MatterDetail } from '@mohar/domain/overview/contract';
import { Fragment, type ReactNode } from 'react';
import { Divider, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { OpenRequest } from './OpenRequest';

export function MatterRequests({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useUser().role === 'expert';
  const { open } = matter.requests;
  if (open.length === 0) return null;
  const wanted = open.length === 1 ? 'a document' : `${open.length} documents`;
  return (
    <SectionCard
      stripe
      icon="document-attach-outline"
      tone="orange"
      title={isExpert ? `Waiting for ${wanted}` : `Your expert needs ${wanted}`}
      hint={matter.status === 'info_needed' ? 'Filing waits until everything is sent' : undefined}
    >
      {open.map((request) => (
        <Fragment key={request.id}>
          <Divider />
          <OpenRequest key={request.rejection} matterId={matter.id} request={request} />
        </Fragment>
      ))}
    </SectionCard>
  );
}
