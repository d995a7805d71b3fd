import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode } from 'react';
import { Divider, SectionCard } from '@/components/common';
import { EStamp } from '@/components/paperwork/EStamp';
import { useIsStaff } from '@/hooks/useAccess';
import { AwaitedRequest } from './AwaitedRequest';
import { OpenRequest } from './OpenRequest';

export function MatterRequests({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useIsStaff();
  const { open } = matter.requests;
  if (open.length === 0) return null;
  return (
    <SectionCard
      stripe
      icon="document-attach-outline"
      tone="orange"
      title={say(isExpert ? 'requests.open.expert' : 'requests.open.client', { count: open.length })}
    >
      {open.map((request) => (
        <Fragment key={request.id}>
          <Divider />
          {request.paper === 'authorisation' && <EStamp matter={matter} />}
          {isExpert ? (
            <AwaitedRequest matter={matter} request={request} />
          ) : (
            <OpenRequest key={request.rejection} matterId={matter.id} request={request} />
          )}
        </Fragment>
      ))}
    </SectionCard>
  );
}
