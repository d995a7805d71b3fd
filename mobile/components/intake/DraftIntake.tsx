import type { IntakeType } from '@mohar/domain/intake/intake';
import type { ReactNode } from 'react';
import { AppText, Button, Stack } from '@/components/common';
import { FormError, SubmitButton } from '@/components/form';
import { useDraftIntake } from '@/hooks/useDraftIntake';
import { useResponsive } from '@/hooks/useResponsive';
import { askToDiscard } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { resetTo } from '@/lib/navigation/navigate';
import { IntakeCards } from './IntakeCards';
import { ProvisionalCard } from './ProvisionalCard';

const SAVE_WORDS = {
  saving: 'Saving…',
  saved: 'Draft saved on this device',
  failed: 'Your latest changes could not be saved on this device',
};

export function DraftIntake({ draft, type }: { draft: Draft; type: IntakeType }): ReactNode {
  const { form, files, saveState } = useDraftIntake(draft, type);
  const { isWide } = useResponsive();

  async function discard(): Promise<void> {
    if (await askToDiscard(draft)) resetTo('Home');
  }

  return (
    <>
      {draft.variant === 'complete' && <ProvisionalCard form={form} />}
      <IntakeCards type={type} form={form} files={files} />
      <FormError form={form} />
      <Stack gap="sm">
        <AppText
          variant="caption"
          color={saveState === 'failed' ? 'danger' : 'muted'}
          style={{ textAlign: isWide ? 'right' : 'center' }}
        >
          {SAVE_WORDS[saveState]}
        </AppText>
        <SubmitButton form={form} label="Review and pay" />
        <Button label="Discard draft" icon="trash-outline" variant="text" onPress={discard} />
      </Stack>
    </>
  );
}
