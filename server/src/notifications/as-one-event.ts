import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { type GatheringWork, type Notice, notifyAll } from './notify';
import { inTransaction, type Work } from '../platform/work';

function headlineOf({ title }: Notice): Phrase | undefined {
  return title.id === 'matters.notice' ? (title.values?.headline as Phrase) : undefined;
}

function join(alike: Notice[]): Notice[] {
  const [first] = alike;
  const headline = first && headlineOf(first);
  const count = new Set(alike.map(({ link }) => link)).size;
  if (!headline || count === 1) return alike;
  const isSame = (part: 'title' | 'body'): boolean =>
    new Set(alike.map((each) => JSON.stringify(each[part]))).size === 1;
  const title = first.title.values?.matter ?? '';
  const matter = isSame('title')
    ? phrase('brands.together.matters', { title, count })
    : phrase('brands.together.andOthers', { title, count: count - 1 });
  const needs = alike.flatMap((each) => each.needs ?? []);
  return [
    {
      ...first,
      title: phrase('matters.notice', { headline, matter }),
      body: lines(first.body, !isSame('body') && phrase('brands.together.likewise', { count: count - 1 })),
      needs: needs.length > 0 ? needs : undefined,
    },
  ];
}

/** Runs one transaction in which the same news of several matters reaches each person as one notice. */
export function asOneEvent<Result>(work: Work, run: (work: Work) => Promise<Result>): Promise<Result> {
  return inTransaction(work, async (work) => {
    const gathered: Notice[] = [];
    const result = await run({ ...work, gathered } as GatheringWork);
    const kinds = new Map<string, Notice[]>();
    for (const notice of gathered) {
      const kind = JSON.stringify([notice.userId, headlineOf(notice), notice.needs?.[0]?.kind]);
      kinds.set(kind, [...(kinds.get(kind) ?? []), notice]);
    }
    await notifyAll(work, [...kinds.values()].flatMap(join));
    return result;
  });
}
