import { SOLD_DIRECTLY } from '@mohar/domain/catalogue/kinds';
import type { Refusal } from '@mohar/domain/contract/refusal';
import type { ReactNode } from 'react';
import { type Action, ErrorState, Notice } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { returnToDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { goBack, replace, resetToPath } from '@/lib/navigation/navigate';
import { PackageSwitch } from './PackageSwitch';

function wayOut(draft: Draft, { code, details }: Refusal['body'], canSwitch: boolean): Action {
  const link = details?.link;
  if (typeof link === 'string') return { label: 'Open it', onPress: () => resetToPath(link) };
  const needsAnother = code === 'off_sale' || (code === 'wrong_package' && !canSwitch);
  if (needsAnother && SOLD_DIRECTLY.includes(draft.grants))
    return {
      label: 'Choose a package',
      onPress: () => replace('Packages', { service: draft.service, draftId: draft.id }),
    };
  return draft.grants === 'filing'
    ? { label: 'Edit details', onPress: () => returnToDraft(draft) }
    : { label: 'Go back', onPress: goBack };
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
  const { message, fields, details } = refusal.body;
  const fitting = useCatalogue().data?.find(({ id }) => id === details?.packageId);
  if (refusal.status >= 500 || refusal.status === 429)
    return <ErrorState error={refusal} onRetry={onRetry} />;
  const fault = fields ? 'Some details need another look' : 'This cannot be ordered';
  return (
    <>
      <Notice
        tone="amber"
        title={fitting ? 'Your details need a different package' : fault}
        message={fields ? [...new Set(Object.values(fields))].join('\n') : message}
        action={wayOut(draft, refusal.body, Boolean(fitting))}
      />
      {fitting && <PackageSwitch draftId={draft.id} offer={fitting} />}
    </>
  );
}
