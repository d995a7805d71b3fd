import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, ListRow, RowGroup, Sheet } from '@/components/common';
import { usePackageNames } from '@/hooks/useCatalogue';
import { useIsTransferSent } from '@/hooks/useTransfers';
import { openCheckout } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

interface Props {
  drafts: Draft[];
  /** With no draft, to start a new one. */
  onChoose: (draft?: Draft) => void;
  onClose: () => void;
}

function BegunRow({ draft, onChoose, onClose }: Omit<Props, 'drafts'> & { draft: Draft }): ReactNode {
  const packageNameOf = usePackageNames();
  const isTransferSent = useIsTransferSent(draft);

  function carryOn(): void {
    if (!isTransferSent) return onChoose(draft);
    onClose();
    openCheckout(draft);
  }

  return (
    <ListRow
      {...SERVICE_LOOKS[draft.service]}
      title={draft.title ?? packageNameOf(draft)}
      hint={
        isTransferSent
          ? say('transfers.state', { state: 'reported' })
          : say('checkout.begun.saved', { at: draft.updatedAt })
      }
      onPress={carryOn}
    />
  );
}

export function BegunDraftsSheet({ drafts, onChoose, onClose }: Props): ReactNode {
  return (
    <Sheet
      title={say('checkout.begun.title')}
      onClose={onClose}
      footer={
        <Button
          label={say('checkout.begun.startNew')}
          icon="add"
          variant="outlined"
          onPress={() => onChoose()}
        />
      }
    >
      <AppText color="body">{say('checkout.begun.message', { count: drafts.length })}</AppText>
      <RowGroup>
        {drafts.map((draft) => (
          <BegunRow key={draft.id} draft={draft} onChoose={onChoose} onClose={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
