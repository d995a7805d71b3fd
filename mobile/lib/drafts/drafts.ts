import type { Package } from '@mohar/domain/catalogue/contract';
import type { FeeTier, GrantKind, ServiceType } from '@mohar/domain/catalogue/kinds';
import type { Billing } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import { toast } from '../toast';
import { discardKeptFile } from '../files/keptFiles';
import { type FileChoice, isKept } from '../files/pickedFile';
import { newId } from '../newId';
import { type RecordStore, recordStore } from '../offline/records';

interface ChosenPackage {
  service: ServiceType;
  packageId: string;
  packageName: string;
  grants: GrantKind;
  variant: string;
  feeTier: FeeTier | null;
}

/** A purchase that is not paid for yet. It lives only on this device. */
export interface Draft extends ChosenPackage {
  id: string;
  title: string | null;
  /** As typed. The server checks it. */
  intake: Record<string, unknown>;
  files: FileChoice[];
  billing: Billing | null;
  /** Saved before the payment page opens, so that the order is found again after a restart. */
  orderId: string | null;
  /** What that order was placed for, to tell whether the draft has changed since. */
  orderedTerms: string | null;
  /** The order for which a payment page last opened. Only that one may just have been paid. */
  triedOrderId?: string;
  /** Its intake is a brand form, which stands for several applications. */
  isBrand?: boolean;
  /** For a brand form: how many of its applications have been paid for, and so unticked. */
  paidParts?: number;
  /** The brand form whose application this is, or the draft whose payment it shares. */
  partOf?: string;
  updatedAt: string;
}

export type DraftContent = { intake?: object; title?: string | null } & Pick<Draft, 'isBrand' | 'partOf'>;

type Changes = Partial<Omit<Draft, 'id' | 'intake' | 'updatedAt'>> & DraftContent;

const rows = recordStore<Draft>('drafts');
// A form that opened on a draft still being saved would write the older answers back.
export const draftStore: RecordStore<Draft> = { ...rows, list: () => inTurn(rows.list) };

const unsaved = new Map<string, Changes>();
let lastTurn: Promise<unknown> = Promise.resolve();

// A save reads and then writes, so it must not interleave with another save or a discard.
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastTurn.then(work);
  lastTurn = Promise.allSettled([result]);
  return result;
}

export function choiceOf({ id, serviceType, name, grants, variant, feeTier }: Package): ChosenPackage {
  return { service: serviceType, packageId: id, packageName: name, grants, variant, feeTier };
}

export async function createDraft(
  offer: Package,
  { intake, title = null, ...kind }: DraftContent = {},
): Promise<Draft> {
  const draft: Draft = {
    ...choiceOf(offer),
    ...kind,
    id: newId(),
    title,
    intake: { ...intake },
    files: [],
    billing: null,
    orderId: null,
    orderedTerms: null,
    updatedAt: new Date().toISOString(),
  };
  await draftStore.put(draft.id, draft);
  return draft;
}

export function readDraft(id: string): Promise<Draft | null> {
  return inTurn(() => draftStore.get(id));
}

/** Safe to call on every keystroke without waiting: changes made during a write share the next one. */
export function saveDraft(id: string, changes: Changes): Promise<void> {
  unsaved.set(id, { ...unsaved.get(id), ...changes });
  const saving = inTurn(async () => {
    const merged = unsaved.get(id);
    unsaved.delete(id);
    const stored = merged && (await draftStore.get(id));
    if (stored)
      await draftStore.put(id, { ...stored, ...merged, updatedAt: new Date().toISOString() } as Draft);
  });
  saving.catch(() => toast.error(say('intake.draft.noSpace')));
  return saving;
}

export function discardDraft(id: string): Promise<void> {
  return inTurn(async () => {
    const draft = await draftStore.get(id);
    for (const file of draft?.files.filter(isKept) ?? []) await discardKeptFile(file);
    await draftStore.remove(id);
  });
}
