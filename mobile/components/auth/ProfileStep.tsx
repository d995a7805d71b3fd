import { accountsApi } from '@mohar/domain/accounts/contract';
import { stateOptions } from '@mohar/domain/india/states';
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
import { useAppForm } from '@/hooks/useAppForm';
import { EntryLink, EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';
import { say } from '@mohar/domain/wording/phrase';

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
    <EntryLayout title={say('signIn.new.profile.title')} subtitle={say('signIn.new.profile.subtitle')}>
      <TextField
        form={form}
        name="name"
        label={say('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <SelectField
        form={form}
        name="state"
        label={say('profile.state')}
        options={stateOptions()}
        hint={say('signIn.new.stateHint')}
      />
      <TextField
        form={form}
        name="businessName"
        label={say('profile.businessName')}
        icon="storefront-outline"
        autoCapitalize="words"
        optional
      />
      <View>
        <CheckboxField form={form} name="acceptsTerms" label={say('signIn.new.accept')} />
        <Row justify="center" gap="sm" wrap>
          <Button
            label={say('signIn.new.terms')}
            variant="text"
            icon="document-text-outline"
            onPress={() => navigate('Legal', { document: 'terms' })}
          />
          <Button
            label={say('privacy.title')}
            variant="text"
            icon="shield-checkmark-outline"
            onPress={() => navigate('Legal', { document: 'privacy' })}
          />
        </Row>
      </View>
      <EntrySubmit form={form} label={say('signIn.new.submit')} />
      {form.failure ? <EntryLink label={say('signIn.startAgain')} onPress={onStartAgain} /> : null}
    </EntryLayout>
  );
}
