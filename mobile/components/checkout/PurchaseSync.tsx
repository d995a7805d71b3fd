import { acceptsPayment } from '@mohar/domain/orders/status';
import { say } from '@mohar/domain/wording/phrase';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDrafts } from '@/hooks/useDrafts';
import { useCancellations, useCancelOrder, useOrder } from '@/hooks/useOrders';
import { discardParts, untickPaid } from '@/lib/drafts/brandDrafts';
import { discardDraft, type Draft, saveDraft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { toast } from '@/lib/toast';

/** Keeps drafts in step with their orders on any screen and after a restart, and the catalogue ready for offline. */
export function PurchaseSync(): ReactNode {
  useCatalogue();
  useCancellations();
  return useDrafts()?.map((draft) => draft.orderId && <OrderFollower key={draft.id} draft={draft} />);
}

function OrderFollower({ draft }: { draft: Draft }): ReactNode {
  const queryClient = useQueryClient();
  const { data: order, dataUpdatedAt } = useOrder(draft.orderId);
  const cancel = useCancelOrder();
  const changed = changedSinceOrder(draft);

  const catchUp = useEffectEvent(async () => {
    if (!order) return;
    if (order.supersededBy) {
      await saveDraft(draft.id, { orderId: order.supersededBy });
    } else if (order.paidAt) {
      if (changed)
        toast.info(
          say('checkout.paidBeforeChange', { title: order.title }),
          say('checkout.paidBeforeChange.message'),
        );
      await untickPaid(draft);
      await discardParts(draft.id);
      await discardDraft(draft.id);
      await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    } else if (changed && acceptsPayment(order)) {
      // A payment page left open must not buy what has since been corrected.
      await cancel.mutateAsync({ params: { orderId: order.id } });
    }
  });
  // A step that fails is tried again when the order is next fetched, as it is on reconnecting.
  useEffect(() => void Promise.allSettled([catchUp()]), [dataUpdatedAt, changed]);

  return null;
}
