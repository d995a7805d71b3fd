import { CODE_RESEND_SECONDS } from '@mohar/domain/accounts/fields';
import { SECOND_MS } from '@mohar/domain/india/dates';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useLastingState } from '@/hooks/useLastingState';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { toast } from '@/lib/toast';
import { say } from '@mohar/domain/wording/phrase';

/** Counts down from when it appears, which is when the first code was sent. */
export function ResendCode({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useLastingState('code.sentAt', now);
  // From the clock, since timers stop while the user reads the code in another app.
  const secondsLeft = CODE_RESEND_SECONDS - Math.max(0, Math.floor((now - sentAt) / SECOND_MS));

  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(ticker);
  }, []);

  async function resend(): Promise<void> {
    await onResend();
    setSentAt(Date.now());
    toast.success(say('signIn.code.resent'));
  }

  if (secondsLeft <= 0) return <Button label={say('signIn.code.resend')} variant="text" onPress={resend} />;
  return (
    <View style={styles.waiting}>
      <AppText variant="small" color="body" center>
        {say('signIn.code.wait', { seconds: secondsLeft })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
