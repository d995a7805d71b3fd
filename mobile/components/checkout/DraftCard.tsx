import { SERVICE_LABELS } from '@mohar/domain/catalogue/wording';
import { formatInstant } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Card,
  Divider,
  IconButton,
  Row,
  SideIcon,
  SplitRow,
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
      <SplitRow
        end={
          <StatusChip label={awaitsPayment ? 'Not paid' : 'Draft'} tone={awaitsPayment ? 'amber' : 'grey'} />
        }
      >
        <SideIcon {...SERVICE_LOOKS[draft.service]} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{draft.packageName}</AppText>
        </Stack>
      </SplitRow>
      <Divider />
      <SplitRow
        gap="sm"
        end={
          <Row gap="sm">
            <IconButton icon="trash-outline" label={`Discard ${title}`} onPress={() => askToDiscard(draft)} />
            <Button
              label="Continue"
              aria-label={`Continue ${title}`}
              variant="outlined"
              compact
              onPress={() => (awaitsPayment ? navigate('Checkout', { draftId: draft.id }) : openDraft(draft))}
            />
          </Row>
        }
      >
        <AppText variant="caption" grow>
          Saved {formatInstant(draft.updatedAt, 'D MMM, h:mm a')}
        </AppText>
      </SplitRow>
    </Card>
  );
}
