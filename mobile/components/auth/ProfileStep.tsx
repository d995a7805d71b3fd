import { accountsApi } from '@mohar/domain/accounts/contract';
import { STATE_OPTIONS } from '@mohar/domain/india/states';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { startSession } from '@/lib/api/session';
import { deviceName } from '@/lib/deviceName';
import { navigate } from '@/lib/navigation/navigate';
import { accountsService } from '@/services/accountsApi';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { CheckboxField } from '../form/ChoiceFields';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextFields';
import { useAppForm } from '../form/useAppForm';
import { EntryLink, EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';

export function ProfileStep({
  ticket,
  onStartAgain,
}: {
  ticket: string;
  onStartAgain: () => void;
}): ReactNode {
  const form = useAppForm({
    schema: accountsApi.createAccount.body,
    defaultValues: { ticket, device: deviceName(), acceptsTerms: false },
    onSubmit: async (body) => startSession(await accountsService.createAccount({ body })),
  });
  return (
    <EntryLayout title="Tell us about you" subtitle="Your number is confirmed. This is the last step.">
      <TextField
        form={form}
        name="name"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <SelectField
        form={form}
        name="state"
        label="State"
        options={STATE_OPTIONS}
        hint="It decides the GST on your invoices."
      />
      <TextField
        form={form}
        name="businessName"
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        optional
      />
      <View>
        <CheckboxField form={form} name="acceptsTerms" label="I accept the terms and the privacy notice" />
        <Row justify="center" gap="sm" wrap>
          <Button
            label="Terms"
            variant="text"
            icon="document-text-outline"
            onPress={() => navigate('Legal', { document: 'terms' })}
          />
          <Button
            label="Privacy notice"
            variant="text"
            icon="shield-checkmark-outline"
            onPress={() => navigate('Legal', { document: 'privacy' })}
          />
        </Row>
      </View>
      <EntrySubmit form={form} label="Create account" />
      {form.failure ? <EntryLink label="Start again" onPress={onStartAgain} /> : null}
    </EntryLayout>
  );
}
