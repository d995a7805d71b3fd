import { copiesApi, type CopyReport } from '@mohar/domain/copies/contract';
import { sightingParticulars } from '@mohar/domain/copies/notice';
import { isActive } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { confirm, Facts, ListRow, RowGroup, SectionCard, toast } from '@/components/common';
import { FormSheet } from '@/components/form';
import { useCorrectCopy, useRemoveCopy } from '@/hooks/useCopies';
import { resetTo } from '@/lib/navigation/navigate';
import { SightingFields } from './SightingFields';
import { worded } from '@mohar/domain/wording/worded';

export function CopyDetails({ copy }: { copy: CopyReport }): ReactNode {
  const [isCorrecting, setCorrecting] = useState(false);
  const correct = useCorrectCopy();
  const remove = useRemoveCopy();
  const { link, seller, sellerAddress, account, seenOn } = copy;
  const params = { copyId: copy.id };
  const isIdle = !copy.notices.some(({ status }) => isActive(status));

  async function removeIfSure(): Promise<void> {
    const question = { title: say('copies.remove.title'), message: say('copies.remove.message') };
    if (!(await confirm({ ...question, confirmLabel: say('copies.remove.confirm'), destructive: true })))
      return;
    await remove.mutateAsync({ params });
    resetTo('Copies');
  }

  return (
    <>
      <SectionCard
        icon="document-text-outline"
        title={say('copies.theCopy')}
        action={isIdle ? { label: say('copies.correct'), onPress: () => setCorrecting(true) } : undefined}
      >
        <Facts facts={worded(sightingParticulars(copy))} />
      </SectionCard>
      {isIdle && (
        <RowGroup>
          <ListRow
            danger
            icon="trash-outline"
            title={say('copies.remove')}
            hint={say('copies.remove.hint')}
            onPress={() => removeIfSure().catch(toast.error)}
          />
        </RowGroup>
      )}
      {isCorrecting && (
        <FormSheet
          title={say('copies.correct.title')}
          submitLabel={say('copies.correct.save')}
          schema={copiesApi.correct.body}
          defaultValues={{ link, seller, sellerAddress, account, seenOn }}
          onSubmit={(body) => correct.mutateAsync({ params, body })}
          onClose={() => setCorrecting(false)}
        >
          {(form) => <SightingFields form={form} />}
        </FormSheet>
      )}
    </>
  );
}
