import { consoleApi } from '@mohar/domain/console/contract';
import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomApi } from '@mohar/domain/consultations/room-contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { PROOF_OF_USE } from '@mohar/domain/drafting/evidence';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { typed } from '@mohar/domain/wording/compose';
import { abroadApi } from '@mohar/domain/abroad/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { hashToken } from '@mohar/server/src/accounts/tokens';
import type { DB } from '@mohar/server/src/platform/tables';
import { type Selectable, sql } from 'kysely';
import { MADRID } from '../support/abroad';
import { enterRoom } from '../support/calls';
import type { Person } from '../support/client';
import { samplePng, upload } from '../support/documents';
import { filedMatter } from '../support/matters';
import { buy, placeOrder } from '../support/orders';
import { dropIn, registryPaper } from '../support/papers';
import { outsideRegistration } from '../support/renewals';
import type { TestServer } from '../support/server';
import { teamRecordsOf } from './team-records';

export const DAYS_TO_EXPIRY = 200;

export async function rowOf<Table extends keyof DB>(
  { db }: TestServer,
  table: Table,
  wanted: Partial<Selectable<DB[Table]>>,
) {
  const tests = Object.entries(wanted).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  const found = sql<
    Selectable<DB[Table]>
  >`select * from ${sql.table(table)} where ${sql.join(tests, sql` and `)}`;
  const [row] = (await found.execute(db)).rows;
  if (!row) throw new Error(`No row of ${table} has ${JSON.stringify(wanted)}`);
  return row;
}

export type Household = Awaited<ReturnType<typeof householdOf>>;
export type Records = Household['records'];

/** A client of every feature and their expert, seated in their call, with a record in each state that a sample needs. */
export async function householdOf(server: TestServer, applicant: Person, expert: Person, word: string) {
  const userId = applicant.id;
  const today = dayInIndia(server.clock.now());
  const idOf = async <Table extends keyof DB>(table: Table, wanted: Partial<Selectable<DB[Table]>>) =>
    ((await rowOf(server, table, wanted)) as unknown as { id: string }).id;

  const { id: matterId, threadId } = await rowOf(server, 'matters', { userId, title: `${word} Gold` });
  const params = { matterId };
  const requestId = await idOf('documentRequests', params);
  const documentId = await idOf('documents', { userId, name: `${word}.pdf` });
  const answered = await expert.call(requestsApi.raise, { params, body: { label: `${word}'s deed` } });
  const { id: answerId } = await upload(applicant);
  await applicant.call(requestsApi.answer, {
    params: { matterId, requestId: answered.id },
    body: { documentId: answerId },
  });
  await server.db
    .updateTable('documentRequests')
    .set({ paper: `${PROOF_OF_USE}2020` })
    .where('id', '=', answered.id)
    .execute();
  await expert.call(consoleApi.addNote, { params, body: { body: `Ring ${word}` } });

  const objected = { matterId: await idOf('matters', { userId, status: 'objected' }) };
  const { id: stepId, happenedOn } = await rowOf(server, 'docketSteps', objected);
  await expert.call(docketApi.recordStep, {
    params: objected,
    body: { step: 'examination_report', happenedOn },
  });
  const title = `Send ${word}'s samples`;
  await expert.call(docketApi.addDeadline, {
    params: objected,
    body: { title, dueOn: addDays(today, 9), party: 'owner' },
  });
  const closedDeadlineId = await idOf('deadlines', { title: typed(title) });
  await expert.call(docketApi.closeDeadline, {
    params: { ...objected, deadlineId: closedDeadlineId },
    body: { reason: 'Sent' },
  });

  const number = String((await rowOf(server, 'matters', { id: objected.matterId })).applicationNo);
  const letter = await registryPaper('receipt', { applicationNo: number, datedOn: today });
  await dropIn(expert, letter);

  const provisional = await filedMatter(server, {
    owner: applicant,
    expert,
    type: 'patent',
    intake: { specification: 'provisional', title: `${word} dryer` },
  });
  const renewedId = await idOf('matters', { userId, kind: 'application', status: 'registered' });
  await provisional.admin.call(mattersApi.assign, {
    params: { matterId: renewedId },
    body: { expertId: expert.id },
  });
  const registration = await outsideRegistration(server, {
    owner: applicant,
    expiresInDays: DAYS_TO_EXPIRY,
    details: { title: `${word} Mist` },
  });

  const watchId = await idOf('watches', { userId });
  // Only a watch near its end can be renewed.
  await server.db
    .updateTable('watches')
    .set({ endsOn: addDays(today, 20) })
    .where('id', '=', watchId)
    .execute();
  const dayOff = addDays(today, 10);
  await expert.call(availabilityApi.addDaysOff, { body: { firstDay: dayOff, lastDay: dayOff } });

  const { id: consultationId, roomName } = await rowOf(server, 'consultations', params);
  const laterCall = await applicant.call(consultationsApi.book, {
    body: { ...objected, startsAt: `${addDays(today, 3)}T15:00:00+05:30`, topic: word },
  });
  const upcomingCalls = await applicant.call(consultationsApi.list, { query: { period: 'upcoming' } });
  const seats = {
    applicant: await enterRoom(applicant, consultationId),
    expert: await enterRoom(expert, consultationId),
  };
  const roomTokenOf = async (person: Person) =>
    (await person.call(roomApi.pass, { params: { consultationId } })).token;
  const otherDeviceOf = async ({ id }: Person) =>
    idOf('sessions', { tokenHash: hashToken((await server.signIn(id)).token as string) });

  const { id: alertId, applicationNo } = await rowOf(server, 'alerts', { watchId });
  await server.db
    .insertInto('conflictReviews')
    .values({
      userId,
      alertId,
      applicationNo: String(applicationNo),
      askedAt: server.clock.now(),
      decision: 'accepted',
    })
    .execute();

  for (const person of [applicant, expert]) {
    const sheet = `Client,Trademark,Number,Status\n${word} Works,${word} Sheet,${person.user.phone.slice(-7)},Accepted`;
    await person.call(portfolioApi.import, { file: new File([sheet], `${word}.csv`) });
  }

  const records = {
    portfolioImportId: await idOf('portfolioImports', { holderId: userId }),
    firmImportId: await idOf('portfolioImports', { holderId: expert.id }),
    clientId: await idOf('users', { name: `${word} Works` }),
    ...(await teamRecordsOf(server, applicant, expert, matterId)),
    userId,
    email: applicant.user.email as string,
    expertId: expert.id,
    sessionId: await otherDeviceOf(applicant),
    expertSessionId: await otherDeviceOf(expert),
    notificationId: await idOf('notifications', { userId }),
    expertNotificationId: await idOf('notifications', { userId: expert.id }),
    calendarToken: (await applicant.call(calendarApi.create)).url.split('/').at(-2) as string,
    matterId,
    threadId,
    patentId: await idOf('matters', { userId, type: 'patent', isProvisional: false }),
    provisionalId: provisional.id,
    objectedId: objected.matterId,
    renewedId,
    registrationId: registration.id,
    documentId,
    looseDocumentId: (await upload(applicant)).id,
    logoId: (await upload(expert, samplePng({ name: `${word}.png` }), { threadId })).id,
    ownLogoId: (await upload(applicant, samplePng())).id,
    requestId,
    answeredRequestId: answered.id,
    answerId,
    amendmentId: await idOf('amendments', params),
    reportId: await idOf('nameReports', { userId }),
    noteId: await idOf('privateNotes', { matterId, authorId: expert.id }),
    stepId,
    deadlineId: await idOf('deadlines', { stepId }),
    closedDeadlineId,
    versionId: await idOf('manuscriptVersions', { ...objected, number: 1 }),
    unsentVersionId: await idOf('manuscriptVersions', { ...objected, number: 2 }),
    proposalId: await idOf('inboxProposals', objected),
    letterId: (await upload(applicant, letter)).id,
    quoteRequestId: await applicant
      .call(quotesApi.ask, {
        params: objected,
        body: { subject: 'Filing in Nepal', particulars: 'One class' },
      })
      .then(() => idOf('quoteRequests', objected)),
    foreignFilingId: await applicant
      .call(abroadApi.addFiling, { params: objected, body: MADRID })
      .then(() => idOf('foreignFilings', objected)),
    offerId: await idOf('addOnOffers', objected),
    orderId: (await buy(server, applicant, WATCH_PACKAGE)).id,
    unpaidOrderId: (
      await applicant.call(transfersApi.open, {
        params: { orderId: (await placeOrder(server, applicant, WATCH_PACKAGE)).id },
      })
    ).orderId,
    watchId,
    alertId,
    copyId: await idOf('copyReports', { userId }),
    reviewId: await idOf('conflictReviews', { alertId }),
    loggedAlertId: (
      await expert.call(alertsApi.log, {
        body: { watchId, conflictingName: word, source: 'A shop', similarity: 0.8 },
      })
    ).id,
    leaveId: await idOf('daysOff', { expertId: expert.id }),
    consultationId,
    laterCallId: laterCall.id,
    boughtCallId: upcomingCalls.items.find(({ matterId }) => !matterId)?.id as string,
    roomName,
    roomToken: await roomTokenOf(applicant),
    expertRoomToken: await roomTokenOf(expert),
    seatId: seats.applicant.seatId as string,
    expertSeatId: seats.expert.seatId as string,
  };
  return { applicant, expert, records, seats };
}
