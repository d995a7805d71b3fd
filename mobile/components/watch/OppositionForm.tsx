import { classLabel } from '@mohar/domain/classes/nice-classes';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { OPPOSITION_PACKAGE } from '@mohar/domain/watch/contract';
import { classesToOppose, mayBeCancelled, oppositionRequest } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { SectionCard } from '@/components/common';
import {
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
import { AlertCorrection } from './AlertFindings';
import { CancelledAdvertisement } from './CancelledAdvertisement';
import { say, word } from '@mohar/domain/wording/phrase';
import { nameFound } from '@mohar/domain/watch/wording';

export function OppositionForm({ alert }: { alert: AlertDetail }): ReactNode {
  const user = useUser();
  const startPurchase = useStartPurchase();
  const classes = classesToOppose(alert);
  const isInDoubt = mayBeCancelled(alert);
  const name = alert.watch.ownerName ?? user.businessName;
  const opponent = { ownerName: name ?? user.name, state: user.state };
  const niceClass =
    classes.length === 1 ? classes[0] : classes.find((number) => alert.watch.classes.includes(number));
  const form = useAppForm({
    schema: oppositionRequest,
    defaultValues: { alertId: alert.id, niceClass, ...opponent },
    onSubmit: (intake) => startPurchase({ offer: OPPOSITION_PACKAGE, intake, title: alert.conflictingName }),
  });
  useOwnerPrefill(form as unknown as IntakeForm, 'copyright', opponent, { name });
  useConfirmLeaving(form);
  return (
    <>
      <AlertCorrection alert={alert} />
      {isInDoubt && <CancelledAdvertisement alert={alert} />}
      <SectionCard
        stripe
        {...TRACK_LOOKS.opposition}
        title={word(nameFound(alert.conflictingName))}
        hint={say('opposing.application', { number: alert.applicationNo ?? '', source: alert.source })}
      >
        <SelectField
          form={form}
          name="niceClass"
          label={say('opposing.class')}
          options={classes.map((value) => ({ value, label: classLabel(value) }))}
          hint={classes.length > 1 ? say('opposing.classHint') : undefined}
        />
        <TextField
          form={form}
          name="grounds"
          label={say('opposing.grounds')}
          placeholder={say('opposing.groundsExample')}
          hint={say('opposing.groundsHint')}
          multiline
          optional
        />
      </SectionCard>
      {/* As for a copyright, the fee is the same for everyone, so the card asks only for a name and address. */}
      <OwnerCard
        form={form as unknown as IntakeForm}
        type="copyright"
        title={say('opposing.opponent')}
        hint={say('opposing.opponentHint')}
      />
      <FormError form={form} />
      <SubmitButton
        form={form}
        label={isInDoubt ? say('opposing.submitAnyway') : say('common.reviewAndPay')}
        variant={isInDoubt ? 'outlined' : 'primary'}
      />
    </>
  );
}
