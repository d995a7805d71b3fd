import type { Package } from '@mohar/domain/catalogue/contract';
import { canBeOffered } from '@mohar/domain/docket/add-ons';
import { docketApi } from '@mohar/domain/docket/contract';
import { formatRupees } from '@mohar/domain/india/money';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { FormSheet, SelectField, TextField } from '@/components/form';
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
  if (useUnoffered(matter).length === 0) return null;
  return (
    <Button label="Offer an add-on" variant="outlined" compact onPress={() => onStart({ to: 'offer' })} />
  );
}

export function OfferSheet({ matter, onClose }: DocketSheetProps): ReactNode {
  const offer = useOfferAddOn();
  const options = useUnoffered(matter).map(({ id, name, priceInr, audience }) => ({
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
          <TextField form={form} name="note" label="Why it is needed" optional multiline />
        </>
      )}
    </FormSheet>
  );
}
