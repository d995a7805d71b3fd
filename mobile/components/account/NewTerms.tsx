import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Sheet } from '@/components/common';
import { useLastingState } from '@/hooks/useLastingState';
import { useAcceptTerms } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';

/** Sends the version that this app shows, so that nobody accepts words that they could not read. */
export function AcceptTermsButton(): ReactNode {
  const accept = useAcceptTerms();
  return (
    <Button
      label={say('account.terms.accept')}
      onPress={() => accept.mutateAsync({ body: { version: TERMS_VERSION } })}
    />
  );
}

/** Asks at each start until they accept. It can be closed, since nobody may be kept from a deadline. */
export function NewTermsPrompt(): ReactNode {
  const { termsToAccept } = useUser();
  const [isPutOff, setIsPutOff] = useLastingState('terms.putOff', false);
  if (!termsToAccept || isPutOff) return null;

  function read(): void {
    setIsPutOff(true);
    navigate('Legal', { document: 'terms' });
  }

  return (
    <Sheet
      title={say('account.terms.title')}
      onClose={() => setIsPutOff(true)}
      footer={<AcceptTermsButton />}
    >
      <AppText color="body">{say('account.terms.message', { version: termsToAccept })}</AppText>
      <Button
        label={say('account.terms.read')}
        icon="document-text-outline"
        variant="outlined"
        onPress={read}
      />
    </Sheet>
  );
}
