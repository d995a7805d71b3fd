import { isPaperToSign } from '@mohar/domain/paperwork/papers';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { DocumentRequest } from '@mohar/domain/requests/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, confirm, Notice, Row, SplitRow, Stack } from '@/components/common';
import { useCancelRequest } from '@/hooks/useRequests';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';
import { printoutFile } from '@/lib/paperwork/printouts';
import { RequestAnswer } from './RequestAnswer';

/** An open request as staff see it. */
export function AwaitedRequest({
  matter,
  request,
}: {
  matter: MatterDetail;
  request: DocumentRequest;
}): ReactNode {
  const cancel = useCancelRequest();
  const [isAdding, setIsAdding] = useState(false);
  const { label, note, paper, rejection, raisedAt } = request;
  const params = { matterId: matter.id, requestId: request.id };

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
    <Stack role="group" aria-label={label} gap="sm">
      <SplitRow
        align="flex-start"
        end={
          <Button
            label={say('common.cancel')}
            aria-label={say('requests.cancel.named', { label })}
            variant="text"
            onPress={askToCancel}
          />
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="strong">{label}</AppText>
          {/* A standard paper's note only tells the client how to sign or find it. */}
          {note && !paper ? (
            <AppText variant="small" color="body">
              {note}
            </AppText>
          ) : null}
          <AppText variant="caption">{say('requests.askedOn', { day: raisedAt })}</AppText>
        </Stack>
      </SplitRow>
      {rejection ? <Notice tone="amber" title={say('requests.rejected.expert')} message={rejection} /> : null}
      {isAdding ? (
        <RequestAnswer label={label} isPaper={paper !== null} params={params} threadId={matter.threadId} />
      ) : (
        <Row gap="sm" wrap>
          <Button
            label={say('requests.addForClient')}
            variant="outlined"
            compact
            onPress={() => setIsAdding(true)}
          />
          {paper && isPaperToSign(paper) ? (
            <Button
              label={say('requests.unsigned')}
              icon={SHARE_ICON}
              variant="text"
              compact
              onPress={() => shareFile(printoutFile(matter.id, paper))}
            />
          ) : null}
        </Row>
      )}
    </Stack>
  );
}
