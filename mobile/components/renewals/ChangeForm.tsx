import type { Package } from '@mohar/domain/catalogue/contract';
import { soleOwnerOf } from '@mohar/domain/intake/owner';
import { ownerOnRecord } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import {
  asksKindOfWork,
  changeMadeBy,
  changeRequest,
  type ChangeRequest,
  changesOnSale,
  packageForChange,
  WORK_KINDS,
  workKindOnRecord,
} from '@mohar/domain/renewals/changes';
import { say } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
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
  const owner = ownerOnRecord(matter);
  const type = matter.right;
  const filedAs = workKindOnRecord(matter);
  const form = useAppForm({
    schema: changeRequest,
    defaultValues: { ...(owner && soleOwnerOf(owner)), registrationId: matter.id, type, workKind: filedAs },
    onSubmit: (answers) => {
      const request = { ...answers, change: changeMadeBy(answers, owner) };
      return startPurchase({
        offer: packageForChange(request),
        intake: { ...request, proofDocumentId: proof && !isKept(proof) ? proof.id : null },
        title: matter.title,
      });
    },
  });
  const { workKind, applicantType } = useWatch({ control: form.control }) as Partial<ChangeRequest>;
  const offers = changesOnSale(catalogue, { type, workKind, applicantType });
  const { value: chosen, onChange, error, anchor } = useField(form, 'change');
  // Fills only a blank card, so a new address is typed once for all the registrations obtained elsewhere.
  useOwnerPrefill(form as unknown as IntakeForm, type, {});
  useConfirmLeaving(form);

  return (
    <>
      {asksKindOfWork(type) && !filedAs && (
        <SelectField
          form={form}
          name="workKind"
          label={say('renewals.fact.workKind')}
          hint={say('renewals.feeDepends')}
          options={optionsOf(worded(WORK_KINDS))}
        />
      )}
      <FieldFrame label={say('renewals.change.what')} error={error} anchor={anchor}>
        <Stack role="radiogroup" aria-label={say('renewals.change.what')}>
          <Grid minWidth={320} maxColumns={2}>
            {offers.map(({ change, offer }) => (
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
        title={chosen === 'owner' ? say('renewals.change.newOwner') : say('renewals.change.newDetails')}
        hint={say('renewals.change.newDetails.hint')}
        isFeeFlat={offers.every(({ offer }) => !offer.feeTier)}
      />
      <SectionCard
        title={say('renewals.change.proof.title')}
        icon="document-attach-outline"
        tone="blue"
        hint={say('renewals.change.proof.hint')}
        stripe
      >
        <UploadCard
          label={say('renewals.change.proof')}
          folder="agreements"
          value={proof}
          onChange={setProof}
          compact
        />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label={say('common.reviewAndPay')} />
    </>
  );
}
