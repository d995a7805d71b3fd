import { draftingApi } from '@mohar/domain/drafting/contract';
import type { Version } from '@mohar/domain/drafting/matter-part';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, confirm, Grid, Notice } from '@/components/common';
import { CheckboxField, FormSheet, TextField } from '@/components/form';
import { AskForChangeSheet } from '@/components/paperwork/AskForChangeSheet';
import { useMay } from '@/hooks/useAccess';
import { useAnswerVersion, useRemoveVersion, useSendVersion, useWithdrawVersion } from '@/hooks/useDrafting';
import { returnTo } from '@/lib/navigation/navigate';

interface Props {
  params: { matterId: string; versionId: string };
  version: Version;
}

export function GapsNotice({ gaps }: Pick<Version, 'gaps'>): ReactNode {
  if (gaps.length === 0) return null;
  return (
    <Notice
      tone="amber"
      title={say('drafting.gaps', { count: gaps.length })}
      message={gaps.map((gap) => `• ${gap}`).join('\n')}
    />
  );
}

export function ClientAnswers({ params }: Pick<Props, 'params'>): ReactNode {
  const answer = useAnswerVersion();
  const [isAsking, setAsking] = useState(false);

  async function approve(): Promise<void> {
    const agreed = await confirm({
      title: say('drafting.approve.question'),
      message: say('drafting.approve.meaning'),
      confirmLabel: say('drafting.approve.confirm'),
    });
    if (agreed) await answer.mutateAsync({ params, body: { approves: true } });
  }

  return (
    <>
      <Grid minWidth={160}>
        <Button label={say('drafting.ask')} variant="outlined" onPress={() => setAsking(true)} />
        <Button label={say('drafting.approve')} icon="checkmark" onPress={approve} />
      </Grid>
      {isAsking && (
        <AskForChangeSheet
          title={say('drafting.ask')}
          schema={draftingApi.answerVersion.body}
          onSubmit={(body) => answer.mutateAsync({ params, body })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function FirmActions({ params, version: { status, gaps } }: Props): ReactNode {
  const maySend = useMay('file');
  const send = useSendVersion();
  const remove = useRemoveVersion();
  const withdraw = useWithdrawVersion();
  const [isSending, setSending] = useState(false);
  const openDrafting = (): void => returnTo('Drafting', { matterId: params.matterId });

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: say('drafting.remove.question'),
      message: say('drafting.remove.message'),
      confirmLabel: say('drafting.remove.confirm'),
      destructive: true,
    });
    if (agreed) await remove.mutateAsync({ params }).then(openDrafting);
  }

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: say('drafting.withdraw.question'),
      message: say('drafting.withdraw.message'),
      confirmLabel: say('drafting.withdraw'),
    });
    if (agreed) await withdraw.mutateAsync({ params });
  }

  return (
    <>
      {status === 'unsent' && !maySend && <Notice message={say('drafting.prepared.told')} />}
      <Grid minWidth={160}>
        {status === 'unsent' && (
          <Button label={say('drafting.remove.confirm')} variant="outlined" onPress={askToRemove} />
        )}
        {status === 'unsent' && maySend && (
          <Button label={say('drafting.send')} onPress={() => setSending(true)} />
        )}
        {status === 'pending' && maySend && (
          <Button label={say('drafting.withdraw')} variant="outlined" onPress={askToWithdraw} />
        )}
        {status !== 'unsent' && (
          <Button
            label={say('drafting.next')}
            variant={status === 'change_asked' ? 'primary' : 'outlined'}
            onPress={openDrafting}
          />
        )}
      </Grid>
      {isSending && (
        <FormSheet
          title={say('drafting.send')}
          submitLabel={say('drafting.send.submit')}
          schema={draftingApi.sendVersion.body}
          defaultValues={{ despiteGaps: false }}
          onSubmit={(body) => send.mutateAsync({ params, body })}
          onClose={() => setSending(false)}
        >
          {(form) => (
            <>
              <TextField
                form={form}
                name="summary"
                label={say('drafting.send.summary')}
                hint={say('drafting.send.summaryHint')}
                multiline
                autoFocus
              />
              <GapsNotice gaps={gaps} />
              {gaps.length > 0 && (
                <CheckboxField
                  form={form}
                  name="despiteGaps"
                  label={say('drafting.send.despiteGaps', { count: gaps.length })}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
