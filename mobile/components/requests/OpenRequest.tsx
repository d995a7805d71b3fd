import type { DocumentRequest } from '@mohar/domain/requests/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Notice, SplitRow, Stack } from '@/components/common';
import { PaperOffer } from '@/components/paperwork/PaperOffer';
import { useIsStaff } from '@/hooks/useAccess';
import { useCancelRequest } from '@/hooks/useRequests';
import { RequestAnswer } from './RequestAnswer';

export function OpenRequest({
  matterId,
  request,
}: {
  matterId: string;
  request: DocumentRequest;
}): ReactNode {
  const isExpert = useIsStaff();
  const cancel = useCancelRequest();
  const { label, note, paper, rejection, raisedAt } = request;
  const params = { matterId, requestId: request.id };

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: say('requests.cancel.question'),
      message: say('requests.cancel.message', { label }),
      confirmLabel: say('requests.cancel'),
      cancelLabel: say('common.keepIt'),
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
              label={say('common.cancel')}
              aria-label={say('requests.cancel.named', { label })}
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
          <AppText variant="caption">{say('requests.askedOn', { day: raisedAt })}</AppText>
        </Stack>
      </SplitRow>
      {rejection ? (
        <Notice
          tone="amber"
          title={isExpert ? say('requests.rejected.expert') : say('requests.rejected.client')}
          message={rejection}
        />
      ) : null}
      {paper ? <PaperOffer matterId={matterId} paper={paper} /> : null}
      {!isExpert && <RequestAnswer label={label} isPaper={paper !== null} params={params} />}
    </Stack>
  );
}
