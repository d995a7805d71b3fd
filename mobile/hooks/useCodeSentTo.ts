import { CODE_LIFE_MINUTES } from '@mohar/domain/accounts/fields';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { useEffect } from 'react';
import { readSecret, writeSecret } from '@/lib/api/secrets';
import { useLastingState } from './useLastingState';

export type CodePurpose = 'sign_in' | 'sign_up' | 'reset';

/** Where a code has just gone. It outlives a restart, since a small phone ends the app while the code is being read. */
export function useCodeSentTo(purpose: CodePurpose): [string | null, (address: string | null) => void] {
  const key = `mohar.code.${purpose}`;
  const [sentTo, setSentTo] = useLastingState<string | null>(key, null);

  useEffect(() => {
    void readSecret(key).then((stored) => {
      if (!stored) return;
      const { address, expiresAt } = JSON.parse(stored);
      return expiresAt > Date.now() ? setSentTo(address) : writeSecret(key, null);
    });
  }, [key, setSentTo]);

  function remember(address: string | null): void {
    setSentTo(address);
    const expiresAt = Date.now() + CODE_LIFE_MINUTES * MINUTE_MS;
    void writeSecret(key, address && JSON.stringify({ address, expiresAt }));
  }

  return [sentTo, remember];
}
