import { SERVICE_LABELS } from '@mohar/domain/catalogue/wording';
import { formatInstant } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Card,
  Divider,
  IconButton,
  IconSquare,
  Row,
  Stack,
  StatusChip,
} from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { askToDiscard, openDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { navigate } from '@/lib/navigation/navigate';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const title = draft.title ?? SERVICE_LABELS[draft.service];
  const awaitsPayment = draft.orderId !== null && !changedSinceOrder(draft);
  return (
    <Card aria-label={`Draft: ${title}`}>
      <Row>
        <IconSquare {...SERVICE_LOOKS[draft.service]} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{draft.packageName}</AppText>
        </Stack>
        <StatusChip label={awaitsPayment ? 'Not paid' : 'Draft'} tone={awaitsPayment ? 'amber' : 'grey'} />
      </Row>
      <Divider />
      <Row gap="sm">
        <AppText variant="caption" grow>
          Saved {formatInstant(draft.updatedAt, 'D MMM, h:mm a')}
        </AppText>
        <IconButton icon="trash-outline" label={`Discard ${title}`} onPress={() => askToDiscard(draft)} />
        <Button
          label="Continue"
          aria-label={`Continue ${title}`}
          variant="outlined"
          compact
          onPress={() => (awaitsPayment ? navigate('Checkout', { draftId: draft.id }) : openDraft(draft))}
        />
      </Row>
    </Card>
  );
}
