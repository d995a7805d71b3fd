import type { inboxApi, InboxPile, Proposal } from '@mohar/domain/inbox/contract';
import { MAX_PAPERS_AT_ONCE } from '@mohar/domain/inbox/limits';
import { say } from '@mohar/domain/wording/phrase';
import { useRef, useState } from 'react';
import { messageOf, OfflineError } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/files/pickedFile';
import { docketProposals, inboxService, sendPaper, type Tally } from '@/services/inboxApi';
import {
  type ApiMutation,
  type ApiQuery,
  type Mutation,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

export const useInbox = (pile: InboxPile): PagedQuery<typeof inboxApi.list> =>
  usePagedQuery(
    inboxService.list,
    { query: { pile, limit: MAX_PAPERS_AT_ONCE } },
    { persist: false, keepPrevious: false },
  );

export const useProposalPages = (proposalId: string): ApiQuery<typeof inboxApi.pages> =>
  useApiQuery(inboxService.pages, { params: { proposalId } }, { persist: false });

export const useCorrectProposal = (): ApiMutation<typeof inboxApi.correct> =>
  useApiMutation(inboxService.correct);

export const useDismissProposal = (): ApiMutation<typeof inboxApi.dismiss> =>
  useApiMutation(inboxService.dismiss, { success: say('inbox.wasSetAside') });

export const useRestoreProposal = (): ApiMutation<typeof inboxApi.restore> =>
  useApiMutation(inboxService.restore);

export const useDocketProposals = (): Mutation<Tally, Proposal[]> =>
  useApiMutation(docketProposals, { invalidates: ['inbox', 'matters', 'console'] });

export const useExplainLetter = (): ApiMutation<typeof inboxApi.explain> =>
  useApiMutation(inboxService.explain);

export interface PaperSender {
  send: (file: PickedFile) => void;
  sending: number;
  /** A line for each file that was not added. */
  faults: string[];
  /** Files that the connection failed, which can be sent again. */
  cutOff: PickedFile[];
}

/** Sends files one after another, so that a weak connection finishes some of them. */
export function usePaperSender(): PaperSender {
  const { mutateAsync } = useApiMutation(sendPaper, { invalidates: ['inbox'] });
  const queue = useRef<PickedFile[]>([]);
  const [sending, setSending] = useState(0);
  const [faults, setFaults] = useState<string[]>([]);
  const [cutOff, setCutOff] = useState<PickedFile[]>([]);
  const report = (name: string, fault: string): void =>
    setFaults((earlier) => [...earlier, say('inbox.fileFault', { name, fault })]);

  async function sendNext(): Promise<void> {
    const [file] = queue.current;
    setSending(queue.current.length);
    if (!file) return;
    await mutateAsync(file).then(
      ({ skipped, repeats }) => {
        for (const name of skipped) report(name, say('inbox.notAPaper'));
        if (repeats > 0) report(file.name, say('inbox.alreadyHere', { count: repeats }));
      },
      (error: unknown) =>
        error instanceof OfflineError
          ? setCutOff((earlier) => [...earlier, file])
          : report(file.name, messageOf(error)),
    );
    queue.current.shift();
    return sendNext();
  }

  function send(file: PickedFile): void {
    if (queue.current.length >= MAX_PAPERS_AT_ONCE)
      return report(file.name, say('inbox.tooManyFiles', { most: MAX_PAPERS_AT_ONCE }));
    setSending(queue.current.push(file));
    setCutOff((earlier) => earlier.filter((other) => other !== file));
    if (queue.current.length > 1) return;
    setFaults([]);
    void sendNext();
  }

  return { send, sending, faults, cutOff };
}
