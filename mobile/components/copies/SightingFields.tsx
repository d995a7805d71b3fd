import type { Sighting } from '@mohar/domain/copies/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { type AppForm, DateField, TextField } from '@/components/form';

export function SightingFields({ form }: { form: AppForm<Sighting> }): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="link"
        label={say('copies.link')}
        hint={say('copies.link.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        optional
      />
      <TextField form={form} name="seller" label={say('copies.seller')} hint={say('copies.seller.hint')} />
      <TextField
        form={form}
        name="sellerAddress"
        label={say('copies.sellerAddress')}
        hint={say('copies.sellerAddress.hint')}
        multiline
        optional
      />
      <TextField
        form={form}
        name="account"
        label={say('copies.account')}
        hint={say('copies.account.hint')}
        multiline
      />
      <DateField form={form} name="seenOn" label={say('copies.seenOn')} />
    </>
  );
}
