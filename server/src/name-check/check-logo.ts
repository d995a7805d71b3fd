import { invalidFields } from '@mohar/domain/contract/refusal';
import type { LogoCheck } from '@mohar/domain/logos/contract';
import { SHOWN_LIKENESS } from '@mohar/domain/logos/match';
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

const LOGOS_PER_READ = 500;
const MOST_SHOWN = 10;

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
  const logos = work.db
    .selectFrom('registerEntries')
    .innerJoin('logoReadings', 'entryId', 'id')
    .select(['id', 'applicationNo', 'mark', 'classes', 'proprietor', 'pictureId', 'shape'])
    .where('edition', '=', READER_EDITION)
    .where('problem', 'is', null)
    .where(
      sql<boolean>`(${classes.length === 0} or classes && ${[...classes, ...relatedClassesOf(classes)]})`,
    )
    .orderBy('entryId')
    .limit(LOGOS_PER_READ);
  const check: LogoCheck = { hasEmblem: emblems.length > 0, compared: 0, lookalikes: [] };
  for (let after: string | undefined = NIL; after && check.hasEmblem;) {
    const some: Awaited<ReturnType<typeof logos.execute>> = await logos
      .where('entryId', '>', after)
      .where('id', '>', after)
      .execute();
    for (const { shape, pictureId, ...entry } of some) {
      const match = compareShapes(emblems, unpackShape(shape), SHOWN_LIKENESS);
      if (match)
        check.lookalikes.push({
          ...entry,
          match,
          pictureUrl: pictureUrlOf(links, { id: entry.id, pictureId }, work.now),
        });
    }
    check.compared += some.length;
    after = some[LOGOS_PER_READ - 1]?.id;
  }
  check.lookalikes.sort((a, b) => b.match.likeness - a.match.likeness).splice(MOST_SHOWN);
  return check;
}
