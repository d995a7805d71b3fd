import type { RefusalBody } from '@mohar/domain/contract/refusal';
import type { TypedAdvertisement } from '@mohar/domain/watch/opposition';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common';
import { useAskForReview, useAskForReviewByNumber } from '@/hooks/useOrders';
import { resetTo } from '@/lib/navigation/navigate';
import { useAskAboutCopy } from '@/hooks/useCopies';

/** Takes the place of payment for an order that the office has to confirm first. */
export function OfficeReview({ code, message, details }: RefusalBody): ReactNode {
  const ask = useAskForReview();
  const askByNumber = useAskForReviewByNumber();
  const askAboutCopy = useAskAboutCopy();

  function send(): Promise<unknown> {
    if (details?.copyId) return askAboutCopy.mutateAsync({ params: { copyId: String(details.copyId) } });
    if (details?.alertId) return ask.mutateAsync({ params: { alertId: String(details.alertId) } });
    return askByNumber.mutateAsync({ body: details as TypedAdvertisement });
  }

  return code === 'review_needed' ? (
    <EmptyState
      icon="shield-checkmark-outline"
      title={say('assignment.review.needed.title')}
      message={message}
      action={{ label: say('assignment.review.ask'), onPress: send }}
    />
  ) : (
    <EmptyState
      icon="hourglass-outline"
      title={say('assignment.review.waiting.title')}
      message={message}
      action={{ label: say('assignment.review.goHome'), onPress: () => resetTo('Home') }}
    />
  );
}
