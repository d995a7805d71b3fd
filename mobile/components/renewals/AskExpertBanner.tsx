import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { HelpBanner } from '@/components/common';
import { useAskForExpert } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';

/** For work that no package covers. */
export function AskExpertBanner({ matter }: { matter: MatterDetail }): ReactNode {
  const askForExpert = useAskForExpert();

  async function ask(): Promise<void> {
    if (!matter.expert) await askForExpert.mutateAsync({ params: { matterId: matter.id } });
    navigate('Thread', { threadId: matter.threadId });
  }

  return (
    <HelpBanner
      icon="chatbubbles-outline"
      title={say('renewals.noPackage')}
      message={say('renewals.noPackage.hint')}
      action={{ label: say('docket.askExpert'), onPress: ask }}
    />
  );
}
