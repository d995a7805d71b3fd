import { SOLD_DIRECTLY } from '@mohar/domain/catalogue/kinds';
import type { Refusal } from '@mohar/domain/contract/refusal';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { type Action, Button, ErrorState, Notice } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { returnToDraft } from '@/lib/drafts/draftActions';
import { choiceOf, type Draft, saveDraft } from '@/lib/drafts/drafts';
import { goBack, replace, resetToPath } from '@/lib/navigation/navigate';
import { OfficeReview } from './OfficeReview';
import { PriceCard } from './PriceCard';

function editDetails(draft: Draft): Action {
  return { label: say('checkout.editDetails'), onPress: () => returnToDraft(draft) };
}

function wayOut(draft: Draft, { code, details }: Refusal['body'], canSwitch: boolean): Action {
  const link = details?.link;
  if (typeof link === 'string')
    return { label: say('checkout.refused.open'), onPress: () => resetToPath(link) };
  const needsAnother = code === 'off_sale' || (code === 'wrong_package' && !canSwitch);
  if (needsAnother && SOLD_DIRECTLY.includes(draft.grants))
    return {
      label: say('checkout.choosePackage'),
      onPress: () => replace('Packages', { service: draft.service, draftId: draft.id }),
    };
  return draft.grants === 'filing' ? editDetails(draft) : { label: say('common.goBack'), onPress: goBack };
}

/** Why the draft cannot be paid for as it stands, and what to do about it. */
export function QuoteRefusal({
  draft,
  refusal,
  onRetry,
}: {
  draft: Draft;
  refusal: Refusal;
  onRetry: () => unknown;
}): ReactNode {
  const { code, message, fields, details } = refusal.body;
  const fitting = useCatalogue().data?.find(({ id }) => id === details?.packageId);
  if (refusal.status >= 500 || refusal.status === 429)
    return <ErrorState error={refusal} onRetry={onRetry} />;
  if (['review_needed', 'review_waiting'].includes(code)) return <OfficeReview {...refusal.body} />;
  const obstacle = code === 'already_paid' ? say('checkout.alreadyPaid') : say('checkout.refused');
  const fault = fields ? say('checkout.refused.details') : obstacle;
  return (
    <>
      <Notice
        tone="amber"
        title={fitting ? say('checkout.refused.package') : fault}
        message={fields ? [...new Set(Object.values(fields))].join('\n') : message}
        action={wayOut(draft, refusal.body, Boolean(fitting))}
      />
      {draft.grants === 'filing' && details?.link ? <Button {...editDetails(draft)} variant="text" /> : null}
      {fitting && (
        <PriceCard
          offer={fitting}
          audience={fitting.audience}
          action={{
            label: say('checkout.switchPackage'),
            onPress: () => saveDraft(draft.id, choiceOf(fitting)),
          }}
        />
      )}
    </>
  );
}
