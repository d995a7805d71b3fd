import type { Endpoint, InputOf } from '@mohar/domain/contract/endpoint';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { deskApi } from '@mohar/domain/operations/desk-contract';
import type { ApiQuery, PagedQuery } from '@/hooks/useApi';
import type { Question } from '@/lib/confirm';
import {
  confirm,
  createQueryClient,
  refreshResources,
  serviceFor,
  toast,
  useApiQuery,
  usePagedQuery,
} from './kit';

/** Never saved: every client's records pass through the desk, often on a shared computer. */
export const deskQueries = createQueryClient();

/** The server tells the desk of no change, so what is on screen is read again. */
const LIVE = { persist: false, keepPrevious: true, staleTime: 0, refetchInterval: MINUTE_MS };

export function useReply<E extends Endpoint>(endpoint: E, input?: InputOf<E>): ApiQuery<E> {
  return useApiQuery<E>(serviceFor({ endpoint }).endpoint, ...([input, LIVE] as never));
}

export function useList<E extends Endpoint>(endpoint: E, input: InputOf<E>): PagedQuery<E> {
  return usePagedQuery<E>(serviceFor({ endpoint }).endpoint, input, LIVE);
}

export type RowOf<E extends Endpoint> = PagedQuery<E>['items'][number];

export function useAttention(): ApiQuery<typeof deskApi.attention> {
  return useReply(deskApi.attention);
}

export type Outcome<Reply> = string | ((reply: Reply) => string);

const JOBS_FOLLOW_IN_MS = 3000;

/** Reads the screen again after a refusal too, which often means that a colleague got there first. */
export async function change<Reply>(request: Promise<Reply>, done: Outcome<Reply>): Promise<void> {
  const reply = await request.finally(() => void refreshResources(deskQueries));
  setTimeout(() => deskQueries.invalidateQueries(), JOBS_FOLLOW_IN_MS);
  toast.success(typeof done === 'string' ? done : done(reply));
}

export async function changeIfSure(
  question: Question,
  send: () => Promise<unknown>,
  done: string,
): Promise<void> {
  if (await confirm(question)) await change(send(), done);
}
