import { formatInstant } from '@mohar/domain/india/dates';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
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
import { usePackageNames } from '@/hooks/useCatalogue';
import { useTransfer } from '@/hooks/useTransfers';
import { askToDiscard, openCheckout, openDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { NearDeadline } from './NearDeadline';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const title = draft.title ?? trackName(draft.service);
  const packageNameOf = usePackageNames();
  const transfer = useTransfer(draft);
  const awaitsPayment = transfer !== null || (draft.orderId !== null && !changedSinceOrder(draft));
  return (
    <Card aria-label={say('checkout.draft.named', { title })}>
      <SplitRow
        end={
          !transfer && (
            <StatusChip
              label={awaitsPayment ? say('checkout.draft.notPaid') : say('checkout.draft')}
              tone={awaitsPayment ? 'amber' : 'grey'}
            />
          )
        }
      >
        <SideIcon {...SERVICE_LOOKS[draft.service]} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">
            {draft.isBrand ? say('brands.form.draft') : packageNameOf(draft)}
          </AppText>
          {transfer && (
            <AppText variant="caption" weight="semibold" tone="amber">
              {say('transfers.state', { state: transfer.state })}
            </AppText>
          )}
        </Stack>
      </SplitRow>
      <NearDeadline transfer={transfer} />
      <Divider />
      <SplitRow
        gap="sm"
        end={
          <Row gap="sm">
            <IconButton
              icon="trash-outline"
              label={say('checkout.draft.discard', { title })}
              onPress={() => askToDiscard(draft, transfer !== null)}
            />
            <Button
              label={say('common.continue')}
              aria-label={say('checkout.draft.continue', { title })}
              variant="outlined"
              compact
              onPress={() => (awaitsPayment ? openCheckout(draft) : openDraft(draft))}
            />
          </Row>
        }
      >
        <AppText variant="caption" grow>
          {say('checkout.draft.saved', { day: formatInstant(draft.updatedAt, 'D MMM'), at: draft.updatedAt })}
        </AppText>
      </SplitRow>
    </Card>
  );
}
