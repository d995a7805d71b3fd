import { type Billing, billingDetails } from '@mohar/domain/orders/contract';
import { type ReactNode, useState } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { type Draft, saveDraft } from '@/lib/drafts/drafts';

interface Props {
  draft: Draft;
  lastBilling: Billing | null;
  locked: boolean;
}

export function BillingCard({ draft: { id, billing }, lastBilling, locked }: Props): ReactNode {
  const user = useUser();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <SectionCard
      title="Invoice"
      icon="receipt-outline"
      tone="violet"
      hint={`Made out to ${billing?.name ?? user.name}`}
      action={
        billing && !locked
          ? { label: 'Change', 'aria-label': 'Change billing details', onPress: edit }
          : undefined
      }
    >
      {billing ? (
        <>
          <Facts
            facts={[
              { label: 'GSTIN', value: billing.gstin, wide: true },
              { label: 'Billing address', value: billing.address, wide: true },
            ]}
          />
          <Button
            label="Remove billing details"
            variant="outlined"
            compact
            disabled={locked}
            onPress={() => saveDraft(id, { billing: null })}
          />
        </>
      ) : (
        <Button
          label="Add GSTIN or billing details"
          icon="add"
          variant="outlined"
          compact
          disabled={locked}
          onPress={edit}
        />
      )}
      {editing && (
        <FormSheet
          title="Billing details"
          message="With your GSTIN on the invoice, your business can claim input tax credit. An invoice cannot be changed after payment."
          submitLabel="Save"
          schema={billingDetails}
          defaultValues={billing ?? lastBilling ?? { name: user.businessName ?? user.name }}
          onSubmit={(details) => saveDraft(id, { billing: details })}
          onClose={() => setEditing(false)}
        >
          {(form) => (
            <>
              <TextField
                form={form}
                name="gstin"
                label="GSTIN"
                optional
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <TextField
                form={form}
                name="name"
                label="Name on the invoice"
                hint="As on the GST certificate, if you have one"
              />
              <TextField
                form={form}
                name="address"
                label="Billing address"
                multiline
                autoComplete="street-address"
              />
            </>
          )}
        </FormSheet>
      )}
    </SectionCard>
  );
}
