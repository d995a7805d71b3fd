import { invalidFields } from '@mohar/domain/contract/refusal';
import type { LogoCheck } from '@mohar/domain/logos/contract';
import { type LogoMatch, SHOWN_LIKENESS } from '@mohar/domain/logos/match';
import { relatedClassesOf } from '@mohar/domain/similarity/related-classes';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { requireReadableDocument } from '../documents/find-documents';
import type { FileStore } from '../files/file-store';
import { describeLogo } from '../pictures/describe-logo';
import { compareShapes, emblemsOf, READER_EDITION, unpackShape } from '../pictures/shape';
import type { SignedLinks } from '../platform/signed-links';
import type { Work } from '../platform/work';
import { pictureUrlOf } from '../register/entry-pictures';

const LOGOS_PER_READ = 1000;
const MOST_SHOWN = 10;

type Shapes = { entryId: string; shape: Buffer }[];

async function* readShapes({ db }: Work, classes: number[]): AsyncGenerator<Shapes> {
  let logos = db
    .selectFrom('logoReadings')
    .select(['entryId', 'shape'])
    .where('edition', '=', READER_EDITION)
    .where('problem', 'is', null)
    .orderBy('entryId')
    .limit(LOGOS_PER_READ);
  if (classes.length > 0)
    logos = logos.where(
      sql<boolean>`(select classes from register_entries where id = entry_id) && ${[...classes, ...relatedClassesOf(classes)]}`,
    );
  for (let after: string | undefined = NIL; after;) {
    const shapes: Shapes = await logos.where('entryId', '>', after).execute();
    after = shapes[LOGOS_PER_READ - 1]?.entryId;
    yield shapes;
  }
}

/** The advertised logos, in these and related classes, that look most like a picture in the vault. */
export async function checkLogo(
  work: Work,
  { files, links }: { files: FileStore; links: SignedLinks },
  actor: { id: string },
  { documentId, classes }: { documentId: string; classes: number[] },
): Promise<LogoCheck> {
  const { fileId, mime } = await requireReadableDocument(work, actor, documentId);
  if (!mime.startsWith('image/')) throw invalidFields({ documentId: phrase('logos.notAPicture') });
  const emblems = emblemsOf(await describeLogo(await files.read(work, fileId)));
  if (emblems.length === 0) return { hasEmblem: false, compared: 0, lookalikes: [] };
  const closest: { id: string; match: LogoMatch }[] = [];
  let compared = 0;
  for await (const shapes of readShapes(work, classes)) {
    for (const { entryId: id, shape } of shapes) {
      const match = compareShapes(emblems, unpackShape(shape), SHOWN_LIKENESS);
      if (match) closest.push({ id, match });
    }
    compared += shapes.length;
  }
  closest.sort((a, b) => b.match.likeness - a.match.likeness).splice(MOST_SHOWN);
  const entries = await work.db
    .selectFrom('registerEntries')
    .select(['id', 'applicationNo', 'mark', 'classes', 'proprietor', 'pictureId'])
    .where(sql<boolean>`id = any (${closest.map(({ id }) => id)}::uuid[])`)
    .execute();
  const lookalikes = closest.flatMap(({ id, match }) =>
    entries
      .filter((entry) => entry.id === id)
      .map(({ pictureId, ...entry }) => ({
        ...entry,
        match,
        pictureUrl: pictureUrlOf(links, { id, pictureId }, work.now),
      })),
  );
  return { hasEmblem: true, compared, lookalikes };
}
