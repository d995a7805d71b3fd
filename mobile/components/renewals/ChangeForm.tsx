import type { Package } from '@mohar/domain/catalogue/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { checkChange, changeRequest, ownerOnRecord, PROOF_HINT } from '@mohar/domain/renewals/purchases';
import { type ReactNode, useState } from 'react';
import { PackageCard } from '@/components/checkout/PackageCard';
import { Grid, SectionCard, Stack } from '@/components/common';
import { UploadCard } from '@/components/files';
import {
  FieldFrame,
  FormError,
  SubmitButton,
  useAppForm,
  useConfirmLeaving,
  useField,
} from '@/components/form';
import { OwnerCard } from '@/components/intake/OwnerCard';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import type { IntakeForm } from '@/lib/intake/intakeForm';

export function ChangeForm({ matter, offers }: { matter: MatterDetail; offers: Package[] }): ReactNode {
  const startPurchase = useStartPurchase();
  const [proof, setProof] = useState<FileChoice | null>(null);
  const owner = ownerOnRecord(matter.intake);
  const form = useAppForm({
    schema: changeRequest,
    defaultValues: { ...owner, registrationId: matter.id },
    onSubmit: (request) => {
      checkChange(request, owner);
      return startPurchase({
        offer: { grants: 'maintenance', variant: request.change },
        intake: { ...request, proofDocumentId: proof && !isKept(proof) ? proof.id : null },
        title: matter.title,
      });
    },
  });
  const { value: change, onChange, error, anchor } = useField(form, 'change');
  useConfirmLeaving(form);

  return (
    <>
      <FieldFrame label="What has changed" error={error} anchor={anchor}>
        <Stack role="radiogroup" aria-label="What has changed">
          <Grid minWidth={320} maxColumns={2}>
            {offers.map((offer) => (
              <PackageCard
                key={offer.id}
                offer={offer}
                selected={offer.variant === change}
                onPress={() => onChange(offer.variant)}
              />
            ))}
          </Grid>
        </Stack>
      </FieldFrame>
      {/* This form has the same owner fields as an intake, and the card touches no others. */}
      <OwnerCard
        form={form as unknown as IntakeForm}
        type="trademark"
        title={change === 'owner' ? 'The new owner' : 'The new details'}
        hint="As the register should now show them"
        isFeeFlat
      />
      <SectionCard
        title="Proof of the change"
        icon="document-attach-outline"
        tone="blue"
        hint={PROOF_HINT}
        stripe
      >
        <UploadCard label="Proof" folder="agreements" value={proof} onChange={setProof} compact />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label="Review and pay" />
    </>
  );
}
