import type { Package } from '@mohar/domain/catalogue/contract';
import { answersForFeeTier } from '@mohar/domain/intake/starting-values';
import { say } from '@mohar/domain/wording/phrase';
import { currentSession } from '../api/session';
import { confirm } from '../confirm';
import { goBack, navigate, replace } from '../navigation/navigate';
import { openScreens } from '../navigation/position';
import { discardPart, discardParts, editDraft } from './brandDrafts';
import { choiceOf, type Draft } from './drafts';

function screenOf({ grants }: Draft): 'Intake' | 'Checkout' {
  return grants === 'filing' ? 'Intake' : 'Checkout';
}

export function openDraft(draft: Draft): void {
  navigate(screenOf(draft), { draftId: draft.id });
}

export function openCheckout({ id, isBrand }: Draft): void {
  navigate(isBrand ? 'BrandCheckout' : 'Checkout', { draftId: id });
}

/** Goes back to the draft's own screen, or opens it in this one's place when a link led here. */
export function returnToDraft(draft: Draft): void {
  if (openScreens.get().at(-2) === screenOf(draft)) goBack();
  else replace(screenOf(draft), { draftId: draft.id });
}

export function choosePackage(draft: Draft, offer: Package): Promise<void> {
  const { intake, feeTier } = draft;
  const user = currentSession.get()?.user;
  const answers = user && offer.feeTier !== feeTier ? answersForFeeTier(intake, offer.feeTier, user) : intake;
  return editDraft(draft, { ...choiceOf(offer), intake: answers });
}

export async function askToDiscard(draft: Draft, hasTransfer: boolean): Promise<boolean> {
  const consequence = draft.orderId ? 'checkout.discard.withOrder' : 'checkout.discard.message';
  const agreed = await confirm({
    title: say('intake.draft.discard.question'),
    message: say(hasTransfer ? 'transfers.discard' : consequence),
    confirmLabel: say('common.discard'),
    cancelLabel: say('common.keepIt'),
    icon: 'trash-outline',
    destructive: true,
  });
  if (!agreed) return false;
  await discardParts(draft.id);
  await discardPart(draft);
  return true;
}
