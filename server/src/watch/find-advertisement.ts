import {
  lastDayToOppose,
  type OppositionIntake,
  type TypedAdvertisement,
} from '@mohar/domain/watch/opposition';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Work } from '../platform/work';

export type Advertisement = Pick<OppositionIntake, keyof TypedAdvertisement | 'opposeBy' | 'source'> & {
  classes: number[];
};

/** Where the Journal has been imported, its word stands over what was typed. */
export async function findAdvertisement({ db }: Work, typed: TypedAdvertisement): Promise<Advertisement> {
  const { applicationNo } = typed;
  const entry = await db
    .selectFrom('registerEntries')
    .select(['mark', 'proprietor', 'classes', 'publishedOn', 'journalNo'])
    .where('applicationNo', '=', applicationNo)
    .orderBy('publishedOn', (order) => order.desc().nullsLast())
    .executeTakeFirst();
  const advertisedOn = entry?.publishedOn ?? typed.advertisedOn;
  return {
    applicationNo,
    advertisedOn,
    opposeBy: lastDayToOppose(advertisedOn),
    opposedMark: entry?.mark || typed.opposedMark,
    proprietor: entry?.proprietor || typed.proprietor,
    classes: entry?.classes ?? [],
    source:
      entry?.publishedOn && entry.journalNo
        ? phrase('details.journalNo', { journalNo: String(entry.journalNo) })
        : phrase('opposing.typedSource'),
  };
}
