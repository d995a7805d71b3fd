import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import { fileTooLarge } from '@mohar/domain/files/refusals';
import { byDocketingOrder } from '@mohar/domain/inbox/actions';
import { inboxApi, type Proposal } from '@mohar/domain/inbox/contract';
import { MAX_DROP_BYTES, MAX_SETTLED_AT_ONCE } from '@mohar/domain/inbox/limits';
import { call } from '@/lib/api/client';
import { serviceFor } from '@/lib/api/service';
import { formPartOf } from '@/lib/files/deviceFiles';
import type { PickedFile } from '@/lib/files/pickedFile';

export type Tally = ReplyOf<typeof inboxApi.docket>;

export const inboxService = serviceFor(inboxApi);

export async function sendPaper(file: PickedFile): Promise<ReplyOf<typeof inboxApi.add>> {
  if (file.sizeBytes > MAX_DROP_BYTES) throw fileTooLarge(MAX_DROP_BYTES);
  const data = new FormData();
  data.append('file', await formPartOf(file));
  return call(inboxApi.add, { query: { name: file.name } }, { data });
}

export async function docketProposals(seen: Proposal[]): Promise<Tally> {
  const waiting = [...seen]
    .reverse()
    .sort(byDocketingOrder)
    .map(({ id, revision }) => ({ id, revision }));
  const tally = { docketed: 0, repeats: 0, left: 0 };
  while (waiting.length > 0) {
    const some = await inboxService.docket({ body: { proposals: waiting.splice(0, MAX_SETTLED_AT_ONCE) } });
    for (const outcome of ['docketed', 'repeats', 'left'] as const) tally[outcome] += some[outcome];
  }
  return tally;
}
