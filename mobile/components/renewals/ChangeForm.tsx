import type { Package } from '@mohar/domain/catalogue/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import {
  changeRequest,
  type ChangeRequest,
  changesOnSale,
  checkChange,
  packageForChange,
  PROOF_HINT,
  WORK_KINDS,
  workKindOnRecord,
} from '@mohar/domain/renewals/changes';
import { ownerOnRecord } from '@mohar/domain/renewals/purchases';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PackageCard } from '@/components/checkout/PackageCard';
import { Grid, SectionCard, Stack } from '@/components/common';
import { UploadCard } from '@/components/files';
import {
  FieldFrame,
  FormError,
  SelectField,
  SubmitButton,
  useAppForm,
  useConfirmLeaving,
  useField,
} from '@/components/form';
import { OwnerCard } from '@/components/intake/OwnerCard';
import { useOwnerPrefill } from '@/hooks/useOwnerPrefill';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { optionsOf } from '@/lib/intake/options';

export function ChangeForm({ matter, catalogue }: { matter: MatterDetail; catalogue: Package[] }): ReactNode {
  const startPurchase = useStartPurchase();
  const [proof, setProof] = useState<FileChoice | null>(null);
  const owner = ownerOnRecord(matter.intake);
  const type = matter.type as ChangeRequest['type'];
  const filedAs = workKindOnRecord(matter.intake);
  const form = useAppForm({
    schema: changeRequest,
    defaultValues: { ...owner, registrationId: matter.id, type, workKind: filedAs },
    onSubmit: (request) => {
      checkChange(request, owner);
      return startPurchase({
        offer: packageForChange(request),
        intake: { ...request, proofDocumentId: proof && !isKept(proof) ? proof.id : null },
        title: matter.title,
      });
    },
  });
  const { workKind, applicantType } = useWatch({ control: form.control }) as Partial<ChangeRequest>;
  const { value: chosen, onChange, error, anchor } = useField(form, 'change');
  // Fills only a blank card, so a new address is typed once for all the registrations obtained elsewhere.
  useOwnerPrefill(form as unknown as IntakeForm, type, {});
  useConfirmLeaving(form);

  return (
    <>
      {type === 'copyright' && !filedAs && (
        <SelectField
          form={form}
          name="workKind"
          label="Kind of work"
          hint="The government fee depends on it."
          options={optionsOf(WORK_KINDS)}
        />
      )}
      <FieldFrame label="What has changed" error={error} anchor={anchor}>
        <Stack role="radiogroup" aria-label="What has changed">
          <Grid minWidth={320} maxColumns={2}>
            {changesOnSale(catalogue, { type, workKind, applicantType }).map(({ change, offer }) => (
              <PackageCard
                key={offer.id}
                offer={offer}
                selected={change === chosen}
                onPress={() => onChange(change)}
              />
            ))}
          </Grid>
        </Stack>
      </FieldFrame>
      {/* This form has the same owner fields as an intake, and the card touches no others. */}
      <OwnerCard
        form={form as unknown as IntakeForm}
        type={type}
        title={chosen === 'owner' ? 'The new owner' : 'The new details'}
        hint="As the register should now show them"
        isFeeFlat={type !== 'patent'}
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
