import { draftingApi } from '@mohar/domain/drafting/contract';
import { findGaps } from '@mohar/domain/drafting/gaps';
import { NOTICE_KINDS, type NoticeKind } from '@mohar/domain/matters/status';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import type { Person } from '@mohar/test/support/client';
import { orderedNotice, reportedCopy, SIGHTING } from '@mohar/test/support/copies';
import { firstDraft, wordsOf } from '@mohar/test/support/drafting';
import { filedMatter, registeredMatter } from '@mohar/test/support/matters';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();

async function draftFor(kind: NoticeKind, { id, owner }: { id?: string; owner: Person }, sender = {}) {
  const copy = await reportedCopy(owner, { matterId: id });
  const notice = await orderedNotice(server, copy, kind, sender);
  expect((await notice.expert.call(draftingApi.desk, { params: notice.params })).frames).toEqual([kind]);
  const words = await wordsOf(await firstDraft(notice, kind));
  for (const fact of [
    SIGHTING.link,
    SIGHTING.seller,
    '9 February 2024',
    (await copy.read()).evidence[0]!.sha256,
  ])
    expect(words).toContain(fact);
  return words;
}

describe.each(NOTICE_KINDS)('a first draft of a %s', (kind) => {
  test('alleges infringement of a registered mark', async () => {
    const mark = await registeredMatter(server);
    const words = await draftFor(kind, mark);
    expect(words).toContain(`No. ${mark.registrationNo}`);
    expect(words).toContain('section 29');
  });

  test('alleges only passing off of a pending or lapsed mark', async () => {
    for (const mark of [
      await filedMatter(server),
      await outsideRegistration(server, { expiresInDays: -1 }),
    ]) {
      const words = await draftFor(kind, mark);
      expect(words).toContain('passing off');
      expect(words).not.toMatch(/infring|registered/i);
    }
  });

  test('alleges piracy of a registered design, and cannot be ordered for a pending one', async () => {
    const design = await registeredMatter(server, { type: 'design' });
    const words = await draftFor(kind, design);
    expect(words).toContain(`Piracy of registered design No. ${design.registrationNo}`);
    expect(words).toContain('registered in class 09-03 for the article “Ghee jar”');
    expect(words).not.toMatch(/trade mark|the Mark/i);
    const pending = await filedMatter(server, { type: 'design' });
    await expect(draftFor(kind, pending)).rejects.toThrow('needs a registration in force');
  });

  test('cites a work’s registration only once it has one', async () => {
    expect(await draftFor(kind, await filedMatter(server, { type: 'copyright' }))).not.toContain(
      'Register of',
    );
    const work = await registeredMatter(server, { type: 'copyright' });
    const words = await draftFor(kind, work);
    expect(words).toContain(`Register of Copyrights as No. ${work.registrationNo}`);
    expect(words).toContain('section 51');
    expect(/undertakes to file a suit.*within 21 days/.test(words)).toBe(kind === 'takedown');
  });
});

test('a title that Mohar cannot vouch for is left to the expert', async () => {
  const entered = await draftFor('legal_notice', await outsideRegistration(server, { expiresInDays: 300 }));
  expect(findGaps(entered).join()).toContain('Check its owner and status on the register');
  const assigned = await draftFor('legal_notice', await registeredMatter(server), {
    ownerName: 'Nilgiri Holdings',
  });
  expect(findGaps(assigned).join()).toContain('How the right passed to the client');
  const { owner } = await registeredMatter(server);
  expect(findGaps(await draftFor('legal_notice', { owner })).join()).toContain('found by its title');
});

test('a namesake that stands in for a removed registration is queried', async () => {
  const named = await outsideRegistration(server, { expiresInDays: 300, details: { title: 'Malnad' } });
  const { owner } = named;
  await registeredMatter(server, { owner, intake: { markText: 'Malnad' } });
  const notice = await orderedNotice(server, await reportedCopy(owner, { matterId: named.id }), 'takedown');
  await owner.call(renewalsApi.remove, { params: { matterId: named.id } });
  const words = await wordsOf(await firstDraft(notice, 'takedown'));
  expect(findGaps(words).join()).toContain('found by its title');
});
