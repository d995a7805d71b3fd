import { notFound } from '@mohar/domain/contract/refusal';
import { registerApi } from '@mohar/domain/register/contract';
import type { SignedLinks } from '../platform/signed-links';
import type { Work } from '../platform/work';

/** Needs no query, so a list can carry one for each row. */
export function pictureUrlOf(
  links: SignedLinks,
  entry: { id: string; pictureId: string | null },
  now: Date,
): string | null {
  return entry.pictureId && links.make(registerApi.picture, { params: { entryId: entry.id } }, { now }).url;
}

export async function findPicture(
  { db }: Work,
  entryId: string,
): Promise<{ fileId: string; name: string; mime: string }> {
  const entry = await db
    .selectFrom('registerEntries')
    .select(['pictureId', 'applicationNo'])
    .where('id', '=', entryId)
    .executeTakeFirst();
  if (!entry?.pictureId) throw notFound('picture');
  return { fileId: entry.pictureId, name: `${entry.applicationNo}.jpg`, mime: registerApi.picture.response };
}
