import type { Package } from '@mohar/domain/catalogue/contract';
import { isAmong, OPPOSITION_FEES } from '@mohar/domain/catalogue/kinds';
import { canBeOffered } from '@mohar/domain/docket/add-ons';
import { docketApi } from '@mohar/domain/docket/contract';
import { formatRupees } from '@mohar/domain/india/money';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { Button } from '@/components/common';
import { type AppForm, FormSheet, SelectField, TextField } from '@/components/form';
import { useMay } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useOfferAddOn } from '@/hooks/useDocket';
import type { DocketPartProps, DocketSheetProps } from './tasks';

function useUnoffered(matter: MatterDetail): Package[] {
  const offered = matter.docket.offers.map(({ packageId }) => packageId);
  return (useCatalogue().data ?? []).filter(
    (offer) => canBeOffered(offer, matter) && !offered.includes(offer.id),
  );
}

export function OfferButton({ matter, onStart }: DocketPartProps): ReactNode {
  const mayOffer = useMay('file');
  if (useUnoffered(matter).length === 0 || !mayOffer) return null;
  return <Button label="Offer an add-on" variant="outlined" onPress={() => onStart({ to: 'offer' })} />;
}

interface RivalProps {
  form: AppForm<InferType<typeof docketApi.offerAddOn.body>>;
  packages: Package[];
}

function RivalFields({ form, packages }: RivalProps): ReactNode {
  const { packageId } = useWatch({ control: form.control });
  if (!packages.some(({ id, variant }) => id === packageId && isAmong(OPPOSITION_FEES, variant))) return null;
  return (
    <>
      <TextField form={form} name="rivalNo" label={say('docket.rival.number')} />
      <TextField form={form} name="rivalName" label={say('docket.rival.name')} />
    </>
  );
}

export function OfferSheet({ matter, onClose }: DocketSheetProps): ReactNode {
  const offer = useOfferAddOn();
  const packages = useUnoffered(matter);
  const options = packages.map(({ id, name, priceInr, audience }) => ({
    value: id,
    label: `${name}, ${formatRupees(priceInr)}`,
    hint: audience,
  }));
  return (
    <FormSheet
      title="Offer an add-on"
      message="The client can pay for it from this matter. You are told when they do."
      submitLabel="Send the offer"
      schema={docketApi.offerAddOn.body}
      onSubmit={(body) => offer.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <SelectField form={form} name="packageId" label="Package" options={options} />
          <RivalFields form={form} packages={packages} />
          <TextField form={form} name="note" label="Why it is needed" optional multiline />
        </>
      )}
    </FormSheet>
  );
}
