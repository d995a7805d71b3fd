import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, ListRow, RowGroup, Sheet } from '@/components/common';
import { usePackageNames } from '@/hooks/useCatalogue';
import type { Draft } from '@/lib/drafts/drafts';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

interface Props {
  drafts: Draft[];
  /** With no draft, to start a new one. */
  onChoose: (draft?: Draft) => void;
  onClose: () => void;
}

export function BegunDraftsSheet({ drafts, onChoose, onClose }: Props): ReactNode {
  const packageNameOf = usePackageNames();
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
          <ListRow
            key={draft.id}
            {...SERVICE_LOOKS[draft.service]}
            title={draft.title ?? packageNameOf(draft)}
            hint={say('checkout.begun.saved', { at: draft.updatedAt })}
            onPress={() => onChoose(draft)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
