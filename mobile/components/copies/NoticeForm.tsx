import { CHOICE_PACKAGES } from '@mohar/domain/copies/choices';
import type { CopyReport } from '@mohar/domain/copies/contract';
import { siteOf } from '@mohar/domain/copies/link';
import { noticeRequest, noticeWarning } from '@mohar/domain/copies/notice';
import type { NoticeKind } from '@mohar/domain/matters/status';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Card, Notice, SectionCard } from '@/components/common';
import { CheckboxField, FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { OwnerCard } from '@/components/intake/OwnerCard';
import { useOwnerPrefill } from '@/hooks/useOwnerPrefill';
import { useUser } from '@/hooks/useSession';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { TRACK_LOOKS } from '@/lib/matters/looks';

export function NoticeForm({ copy, kind }: { copy: CopyReport; kind: NoticeKind }): ReactNode {
  const user = useUser();
  const startPurchase = useStartPurchase();
  const name = copy.ownerName ?? user.businessName;
  const sender = { ownerName: name ?? user.name, state: user.state };
  const title = say('copies.order.subject', { subject: copy.subject, seller: copy.seller });
  const warning = noticeWarning(kind, copy);
  const recipient = (kind === 'takedown' && siteOf(copy.link)) || copy.seller;
  const form = useAppForm({
    schema: noticeRequest,
    defaultValues: { reportId: copy.id, ...sender },
    onSubmit: (intake) => startPurchase({ offer: CHOICE_PACKAGES[kind], intake, title }),
  });
  const ownerForm = form as unknown as IntakeForm;
  useOwnerPrefill(ownerForm, 'copyright', sender, { name });
  useConfirmLeaving(form);
  return (
    <>
      <SectionCard stripe {...TRACK_LOOKS[kind]} title={say('copies.order.to', { recipient })} hint={title}>
        {warning ? <Notice tone="amber" message={word(warning)} /> : null}
      </SectionCard>
      <OwnerCard
        form={ownerForm}
        type="copyright"
        title={say('copies.sender')}
        hint={say('copies.sender.hint')}
      />
      <Card>
        <CheckboxField
          form={form}
          name="isDeclared"
          label={say('copies.declaration')}
          hint={say('copies.declaration.hint')}
        />
      </Card>
      <FormError form={form} />
      <SubmitButton form={form} label={say('common.reviewAndPay')} />
    </>
  );
}
