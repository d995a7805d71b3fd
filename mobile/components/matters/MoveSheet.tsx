import { describeDue } from '@mohar/domain/docket/wording';
import { mattersApi } from '@mohar/domain/matters/contract';
import { moveAdvice, moveLabel } from '@mohar/domain/matters/move-wording';
import type { MatterStatus } from '@mohar/domain/matters/status';
import { recordLabels } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { lines } from '@mohar/domain/wording/compose';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { CheckboxField, DateField, FormSheet, TextField } from '@/components/form';
import { useMoveMatter } from '@/hooks/useMatters';
import { OfficeNumberField } from './OfficeNumberField';

export function MoveSheet({
  matter,
  to,
  onClose,
}: {
  matter: MatterDetail;
  to: MatterStatus;
  onClose: () => void;
}): ReactNode {
  const move = useMoveMatter();
  const labels = recordLabels(matter);
  const isClosing = to === 'abandoned';
  const hasCertificate = to === 'registered' && matter.kind === 'application';
  const { keepsApplicationNumber, term } = RIGHTS[matter.right];
  const registrationNo = hasCertificate && keepsApplicationNumber ? matter.applicationNo : undefined;
  const unmet = hasCertificate || isClosing ? matter.docket.running.map(describeDue) : [];
  const { amendment } = matter.paperwork;
  const unagreed = to === 'filed' && amendment?.status !== 'approved' ? amendment : null;
  return (
    <FormSheet
      title={moveLabel(matter, to)}
      message={moveAdvice(matter, to)}
      submitLabel="Save and tell the client"
      destructive={isClosing}
      schema={mattersApi.move.body}
      defaultValues={{ to, registrationNo }}
      onSubmit={(body) => move.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {unmet.length > 0 && (
            <Notice tone="amber" title="Still running on this matter" message={word(lines(...unmet))} />
          )}
          {unagreed && (
            <Notice
              tone="amber"
              title={say('matters.objection.title')}
              message={
                unagreed.askedChange
                  ? say('matters.objection.asked', { askedChange: unagreed.askedChange })
                  : say('matters.objection.unanswered')
              }
            />
          )}
          {unagreed?.status === 'change_asked' && (
            <CheckboxField form={form} name="isObjectionSettled" label={say('matters.objection.confirm')} />
          )}
          {to === 'filed' && <OfficeNumberField form={form} name="applicationNo" matter={matter} />}
          {hasCertificate && <OfficeNumberField form={form} name="registrationNo" matter={matter} />}
          {hasCertificate && (
            <DateField form={form} name="registeredOn" label={labels.registeredOn} max={matter.today} />
          )}
          {hasCertificate && !term && (
            <DateField
              form={form}
              name="expiresOn"
              label={labels.expiresOn}
              hint="Leave it empty while the term depends on a living author."
              optional
            />
          )}
          <TextField
            form={form}
            name="note"
            label={isClosing ? 'Reason' : 'Note for the client'}
            optional={!isClosing}
            multiline
          />
        </>
      )}
    </FormSheet>
  );
}
