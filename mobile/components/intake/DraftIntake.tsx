import type { Right } from '@mohar/domain/rights/names';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Stack } from '@/components/common';
import { FormError, SubmitButton } from '@/components/form';
import { type SaveState, useDraftIntake } from '@/hooks/useDraftIntake';
import { useResponsive } from '@/hooks/useResponsive';
import { useTransfer } from '@/hooks/useTransfers';
import { askToDiscard } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { resetTo } from '@/lib/navigation/navigate';
import { IntakeCards } from './IntakeCards';
import { ProvisionalCard } from './ProvisionalCard';

interface EndProps {
  draft: Draft;
  form: IntakeForm;
  saveState: SaveState;
}

export function DraftFormEnd({ draft, form, saveState }: EndProps): ReactNode {
  const { isWide } = useResponsive();
  const hasTransfer = useTransfer(draft) !== null;

  async function discard(): Promise<void> {
    if (await askToDiscard(draft, hasTransfer)) resetTo('Home');
  }

  return (
    <>
      <FormError form={form} />
      <Stack gap="sm">
        <AppText
          variant="caption"
          color={saveState === 'failed' ? 'danger' : 'muted'}
          style={{ textAlign: isWide ? 'right' : 'center' }}
        >
          {say(`intake.draft.${saveState}`)}
        </AppText>
        <SubmitButton form={form} label={say('common.reviewAndPay')} />
        <Button label={say('intake.draft.discard')} icon="trash-outline" variant="text" onPress={discard} />
      </Stack>
    </>
  );
}

export function DraftIntake({ draft, type }: { draft: Draft; type: Right }): ReactNode {
  const { form, files, saveState } = useDraftIntake(draft, type);
  return (
    <>
      {draft.variant === 'complete' && <ProvisionalCard form={form} />}
      <IntakeCards type={type} form={form} files={files} />
      <DraftFormEnd draft={draft} form={form} saveState={saveState} />
    </>
  );
}
