import type { GoodsInClass } from '@mohar/domain/classes/contract';
import { say } from '@mohar/domain/wording/phrase';
import { classesService } from '@/services/classesApi';
import { confirm } from '../confirm';
import { newId } from '../newId';
import { toast } from '../toast';
import { draftStore, readDraft } from './drafts';

/** Offers to move goods of other classes into drafts of their own, and gives what this draft should then keep. */
export async function splitByClass(
  draftId: string,
  { description, niceClass }: { description: string; niceClass: number },
): Promise<GoodsInClass | undefined> {
  const advice = await classesService.suggest({ body: { description, niceClass } }).catch(() => undefined);
  const parts = advice?.split ?? [];
  if (parts.length < 2) return undefined;
  const lines = parts.map(({ goods, ...part }) =>
    say('names.split.part', { ...part, goods: goods.replace(/^(.{60}\S*)\s[^]+/, '$1…') }),
  );
  const agreed = await confirm({
    icon: 'git-branch-outline',
    title: say('names.split.title', { count: parts.length }),
    message: say('names.split.message', { parts: lines.join('\n') }),
    confirmLabel: say('names.split.agree'),
    cancelLabel: say('names.split.decline'),
  });
  const draft = agreed && (await readDraft(draftId));
  if (!draft) return undefined;
  const kept = parts.find((part) => part.niceClass === niceClass) ?? parts[0];
  for (const part of parts.filter((each) => each !== kept)) {
    const id = newId();
    const intake = { ...draft.intake, niceClass: part.niceClass, description: part.goods };
    await draftStore.put(id, { ...draft, id, intake, orderId: null, orderedTerms: null });
  }
  toast.success(say('names.split.done', { count: parts.length - 1 }));
  return kept;
}
