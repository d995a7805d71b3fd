import { confirm } from '@/components/common/confirm';
import { goBack, navigate, replace } from '../navigation/navigate';
import { openScreens } from '../navigation/position';
import { discardDraft, type Draft } from './drafts';

function screenOf({ grants }: Draft): 'Intake' | 'Checkout' {
  return grants === 'filing' ? 'Intake' : 'Checkout';
}

export function openDraft(draft: Draft): void {
  navigate(screenOf(draft), { draftId: draft.id });
}

/** Goes back to the draft's own screen, or opens it in this one's place when a link led here. */
export function returnToDraft(draft: Draft): void {
  if (openScreens.get().at(-2) === screenOf(draft)) goBack();
  else replace(screenOf(draft), { draftId: draft.id });
}

export async function askToDiscard({ id, orderId }: Draft): Promise<boolean> {
  const underWay = orderId ? ' If you have just paid for it, that order still goes ahead.' : '';
  const agreed = await confirm({
    title: 'Discard this draft?',
    message: `What you entered will be deleted from this device.${underWay}`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    icon: 'trash-outline',
    destructive: true,
  });
  if (agreed) await discardDraft(id);
  return agreed;
}
