import type { DocumentRequest } from '@mohar/domain/requests/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Notice, Stack } from '@/components/common';
import { PaperOffer } from '@/components/paperwork/PaperOffer';
import { RequestAnswer } from './RequestAnswer';

export function OpenRequest({
  matterId,
  request,
}: {
  matterId: string;
  request: DocumentRequest;
}): ReactNode {
  const { label, note, paper, rejection, raisedAt } = request;
  const params = { matterId, requestId: request.id };
  return (
    <Stack role="group" aria-label={label}>
      <Stack gap="xxs">
        <AppText variant="strong">{label}</AppText>
        {note ? (
          <AppText variant="small" color="body">
            {note}
          </AppText>
        ) : null}
        <AppText variant="caption">{say('requests.askedOn', { day: raisedAt })}</AppText>
      </Stack>
      {rejection ? <Notice tone="amber" title={say('requests.rejected.client')} message={rejection} /> : null}
      {paper ? <PaperOffer matterId={matterId} paper={paper} /> : null}
      <RequestAnswer label={label} isPaper={paper !== null} params={params} />
    </Stack>
  );
}
