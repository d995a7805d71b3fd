import { classLabel, NICE_CLASSES } from '@mohar/domain/classes/nice-classes';
import { OPPOSITION_PACKAGE } from '@mohar/domain/watch/contract';
import { oppositionByNumber } from '@mohar/domain/watch/opposition';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Screen, SectionCard } from '@/components/common';
import {
  DateField,
  FormError,
  SelectField,
  SubmitButton,
  TextField,
  useAppForm,
  useConfirmLeaving,
} from '@/components/form';
import { OwnerCard } from '@/components/intake/OwnerCard';
import { useOwnerPrefill } from '@/hooks/useOwnerPrefill';
import { useUser } from '@/hooks/useSession';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { TRACK_LOOKS } from '@/lib/matters/looks';

export default function OpposeByNumberScreen(): ReactNode {
  const user = useUser();
  const startPurchase = useStartPurchase();
  const opponent = { ownerName: user.businessName ?? user.name, state: user.state };
  const form = useAppForm({
    schema: oppositionByNumber,
    defaultValues: opponent,
    onSubmit: (intake) => startPurchase({ offer: OPPOSITION_PACKAGE, intake, title: intake.opposedMark }),
  });
  const ownerForm = form as unknown as IntakeForm;
  useOwnerPrefill(ownerForm, 'copyright', opponent, { name: user.businessName });
  useConfirmLeaving(form);
  return (
    <Screen title={say('opposing.title')} subtitle={say('opposing.subtitle')} narrow>
      <SectionCard
        stripe
        {...TRACK_LOOKS.opposition}
        title={say('opposing.card')}
        hint={say('opposing.cardHint')}
      >
        <TextField form={form} name="applicationNo" label={say('opposing.number')} inputMode="numeric" />
        <TextField form={form} name="opposedMark" label={say('opposing.mark')} />
        <TextField form={form} name="proprietor" label={say('opposing.proprietor')} />
        <DateField form={form} name="advertisedOn" label={say('opposing.advertisedOn')} />
        <SelectField
          form={form}
          name="niceClass"
          label={say('opposing.class')}
          options={NICE_CLASSES.map((number) => ({ value: number, label: classLabel(number) }))}
        />
        <TextField form={form} name="earlierMark" label={say('opposing.earlierMark')} />
        <TextField
          form={form}
          name="grounds"
          label={say('opposing.grounds')}
          hint={say('opposing.groundsHint')}
          multiline
          optional
        />
      </SectionCard>
      <OwnerCard
        form={ownerForm}
        type="copyright"
        title={say('opposing.opponent')}
        hint={say('opposing.opponentHint')}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={say('common.reviewAndPay')} />
    </Screen>
  );
}
