import { accountsApi } from '@mohar/domain/accounts/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { profileApi } from '@mohar/domain/profile/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import type { WantedPackage } from '@mohar/domain/catalogue/pick-package';
import { FileStore } from '@mohar/server/src/files/file-store';
import { settlePayments } from '@mohar/server/src/orders/settle-payment';
import { sql } from 'kysely';
import type { Person } from '../support/client';
import { bytesOf, samplePng } from '../support/documents';
import { writePost } from '../support/news';
import { MARK_PACKAGE, orderBody } from '../support/orders';
import { newEmail, newPhone, type TestServer } from '../support/server';
import { coverFor, paralegalOf } from '../support/teams';
import { advertise } from '../support/watch';
import { rowOf } from './records';

export type Common = Awaited<ReturnType<typeof commonFacts>>;

/** Codes and tickets that have been sent and not yet used. */
async function unusedProofs(server: TestServer, owner: Person) {
  const { stranger, inbox } = server;
  async function phoneCode(phone = newPhone()) {
    await stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
    return { phone, code: inbox.codeFor(phone) };
  }
  async function ticketFor(phone?: string) {
    return (await stranger.call(accountsApi.verifyPhoneCode, { body: await phoneCode(phone) })).ticket;
  }

  const [signUp, idleEmail, nextEmail, nextPhone] = [newEmail(), newEmail(), newEmail(), newPhone()];
  const email = owner.user.email as string;
  const idle = await server.applicant({ email: idleEmail });
  await idle.call(accountsApi.signOut);
  await server.db
    .updateTable('users')
    .set({ lastActiveAt: '2020-01-01' })
    .where('id', '=', idle.id)
    .execute();
  await stranger.call(accountsApi.sendSignUpEmailCode, { body: { email: signUp } });
  await stranger.call(accountsApi.sendResetCode, { body: { email } });
  const { proof } = await owner.call(profileApi.proveByPassword, {
    body: { currentPassword: 'a long secret' },
  });
  await owner.call(profileApi.sendProofCode, { body: { via: 'phone' } });
  await owner.call(profileApi.sendEmailCode, { body: { address: nextEmail } });
  await owner.call(profileApi.sendPhoneCode, { body: { address: nextPhone } });
  return {
    phone: await phoneCode(),
    newNumber: { ticket: await ticketFor() },
    idleAccount: { ticket: await ticketFor(idle.user.phone), code: inbox.codeFor(idleEmail) },
    signUp: { email: signUp, code: inbox.codeFor(signUp) },
    reset: { code: inbox.codeFor(email) },
    nextEmail: { address: nextEmail, code: inbox.codeFor(nextEmail), proof },
    nextPhone: { address: nextPhone, code: inbox.codeFor(nextPhone), proof },
    presentPhone: { via: 'phone', code: inbox.codeFor(owner.user.phone) },
  };
}

/** What samples need that is nobody's private record. */
export async function commonFacts(server: TestServer, admin: Person, owner: Person) {
  const { db } = server;
  const packageOf = async (wanted: WantedPackage) => (await orderBody(server, wanted)).packageId;
  const pictureId = await new FileStore(server).save(server.beginWork(), await bytesOf(samplePng()));
  const importId = await advertise(server, [{ pictureId }]);
  await db
    .insertInto('journalImports')
    .values({ id: importId, fileName: 'Journal.pdf', sha256: '0'.repeat(64), stage: 'finished' })
    .execute();
  const { rows: jobs } = await sql<{ id: string }>`select id::text from graphile_worker.add_job(
    'notifications.mail', json_build_object('id', gen_random_uuid()), run_at => '2199-01-01')`.execute(db);
  const heldReference = 'pay_held';
  await settlePayments(server.beginWork(), {}, [
    { orderId: 'lost', reference: heldReference, outcome: 'paid', amountPaise: 129_900 },
  ]);

  const today = dayInIndia(server.clock.now());
  const teamLeader = await server.expert({ takesNewWork: false });
  const paralegal = await paralegalOf(server, teamLeader);
  return {
    assigneeId: (await rowOf(server, 'consultations', { userId: owner.id, status: 'live' })).expertId,
    spareTeam: { expertId: teamLeader.id, personId: paralegal.id },
    spareCoverId: (await coverFor(server, teamLeader, paralegal, today, addDays(today, 7))).id,
    today,
    inDays: (days: number) => addDays(today, days),
    heldReference,
    importId,
    entryId: (await rowOf(server, 'registerEntries', { pictureId })).id,
    postId: (await writePost(admin, { isQuiet: true })).id,
    jobId: jobs[0]?.id,
    spareExpertId: (await server.expert({ takesNewWork: false })).id,
    proofs: await unusedProofs(server, owner),
    packages: {
      mark: await packageOf(MARK_PACKAGE),
      work: await packageOf({ grants: 'filing', variant: 'work' }),
      patent: await packageOf({ grants: 'filing', variant: 'complete', feeTier: 'small' }),
      reply: await packageOf({ grants: 'add_on', variant: 'examination_reply' }),
      opposition: await packageOf({ grants: 'opposition', variant: 'opposition' }),
      notice: await packageOf({ grants: 'notice', variant: 'legal_notice' }),
      renewal: await packageOf({ grants: 'renewal', variant: 'on_time' }),
      change: await packageOf({ grants: 'maintenance', variant: 'owner' }),
      watch: await packageOf(WATCH_PACKAGE),
      call: await packageOf({ grants: 'call', variant: 'half_hour' }),
    },
  };
}
