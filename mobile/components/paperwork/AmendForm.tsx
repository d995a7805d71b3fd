import { type Intake } from '@mohar/domain/intake/intake';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { changesBetween, checkAmendment, feeChangeBetween } from '@mohar/domain/paperwork/amendments';
import { amendmentNote } from '@mohar/domain/paperwork/contract';
import { isPaperToSign } from '@mohar/domain/paperwork/papers';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Notice } from '@/components/common';
import { FormError, FormSheet, SubmitButton, TextField, useAppForm } from '@/components/form';
import { confirmDiscarding, useHasUnsavedChanges } from '@/components/form/useConfirmLeaving';
import { IntakeCards } from '@/components/intake/IntakeCards';
import { useAmend } from '@/hooks/usePaperwork';
import type { FileChoice } from '@/lib/files/pickedFile';
import { returnTo } from '@/lib/navigation/navigate';
import { createStore } from '@/lib/store';
import { ChangeList } from './ChangeList';

export function AmendForm({ matter, intake }: { matter: MatterDetail; intake: Intake }): ReactNode {
  const navigation = useNavigation();
  const amend = useAmend();
  const [files] = useState(() => ({ chosen: createStore<FileChoice[]>([]), threadId: matter.threadId }));
  const [amended, setAmended] = useState<Intake | null>(null);
  const form = useAppForm<Intake>({
    schema: RIGHTS[intake.type].application.schema,
    defaultValues: intake,
    onSubmit: (values) => {
      checkAmendment(intake, values);
      setAmended(values);
    },
  });
  const isEdited = useHasUnsavedChanges(form);
  const hasSignedPapers = matter.paperwork.paperRequests.some(
    ({ paper, isAnswered }) => isAnswered && isPaperToSign(paper),
  );
  const feeChange = amended && feeChangeBetween(intake, amended);

  usePreventRemove(isEdited && !amend.isSuccess, async ({ data }) => {
    if (await confirmDiscarding()) navigation.dispatch(data.action);
  });

  // The form may have opened on a cached copy from before the last amendment.
  const { reset } = form;
  useEffect(() => reset(intake, { keepDirtyValues: true }), [reset, intake]);

  useEffect(() => {
    if (amend.isSuccess) returnTo('Matter', { matterId: matter.id });
  }, [amend.isSuccess, matter.id]);

  return (
    <>
      {matter.paperwork.amendment?.askedChange && (
        <Notice
          tone="amber"
          icon="chatbubble-ellipses"
          title="The applicant asks"
          message={matter.paperwork.amendment.askedChange}
        />
      )}
      <IntakeCards type={intake.type} form={form} files={files} />
      <FormError form={form} />
      <SubmitButton form={form} label="Review changes" />
      {amended && (
        <FormSheet
          title="Review changes"
          message="The papers and the filing sheet change at once, and your client is asked to approve."
          submitLabel="Send for approval"
          schema={amendmentNote}
          onSubmit={({ note }) =>
            amend.mutateAsync({ params: { matterId: matter.id }, body: { intake: amended, note } })
          }
          onClose={() => setAmended(null)}
        >
          {(noteForm) => (
            <>
              <ChangeList changes={changesBetween(intake, amended)} />
              {feeChange && <Notice tone="amber" title="The government fee changes" message={feeChange} />}
              {hasSignedPapers && (
                <Notice message="Your client has already signed papers. Send back any that these changes make wrong." />
              )}
              <TextField form={noteForm} name="note" label="Reason for your client" multiline optional />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
