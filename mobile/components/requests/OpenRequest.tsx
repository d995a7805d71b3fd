import { formatInstant } from '@mohar/domain/india/dates';
import type { DocumentRequest } from '@mohar/domain/requests/contract';
import type { ReactNode } from 'react';
import { ExplainWords } from '@/components/account/ExplainWords';
import { AppText, Button, confirm, Notice, SplitRow, Stack } from '@/components/common';
import { PaperOffer } from '@/components/paperwork/PaperOffer';
import { useCancelRequest } from '@/hooks/useRequests';
import { useUser } from '@/hooks/useSession';
import { RequestAnswer } from './RequestAnswer';

export function OpenRequest({
  matterId,
  request,
}: {
  matterId: string;
  request: DocumentRequest;
}): ReactNode {
  const isExpert = useUser().role === 'expert';
  const cancel = useCancelRequest();
  const { label, note, paper, rejection, raisedAt } = request;
  const params = { matterId, requestId: request.id };

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this request?',
      message: `The client is told that “${label}” is no longer needed.`,
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) await cancel.mutateAsync({ params });
  }

  return (
    <Stack role="group" aria-label={label}>
      <SplitRow
        align="flex-start"
        end={
          isExpert && (
            <Button
              label="Cancel"
              aria-label={`Cancel the request for ${label}`}
              variant="text"
              onPress={askToCancel}
            />
          )
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="strong">{label}</AppText>
          {note ? (
            <AppText variant="small" color="body">
              {note}
            </AppText>
          ) : null}
          <AppText variant="caption">Asked on {formatInstant(raisedAt, 'D MMM YYYY')}</AppText>
        </Stack>
      </SplitRow>
      {!isExpert && <ExplainWords texts={[label, note ?? '']} />}
      {rejection ? (
        <Notice tone="amber" title={isExpert ? 'Sent back' : 'Please send it again'} message={rejection} />
      ) : null}
      {paper ? <PaperOffer matterId={matterId} paper={paper} /> : null}
      {!isExpert && <RequestAnswer label={label} params={params} />}
    </Stack>
  );
}
