import { dayInIndia } from '@mohar/domain/india/dates';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { WATCH_PACKAGE, watchesApi } from '@mohar/domain/watch/contract';
import { addRegisterEntries, type NewRegisterEntry } from '@mohar/server/src/register/add-register-entries';
import {
  finishRegisterImport,
  type NewRegisterImport,
  startRegisterImport,
} from '@mohar/server/src/register/register-imports';
import { queueMatching } from '@mohar/server/src/watch/match-entries';
import type { Person } from './client';
import { buy } from './orders';
import type { TestServer } from './server';

let lastApplicationNo = 7_000_000;
let lastJournalNo = 2300;

/** Buys a watch, adds it and waits for its first matching. Make an expert first if it should have one. */
export async function watching(server: TestServer, owner: Person, subject: string, details: object = {}) {
  const order = await buy(server, owner, WATCH_PACKAGE);
  const watch = await owner.call(watchesApi.add, {
    body: { kind: 'trademark', subject, classes: [30], ...details },
  });
  await server.settle();
  const params = { watchId: watch.id };
  return {
    ...watch,
    params,
    orderId: order.id,
    read: () => owner.call(watchesApi.get, { params }),
    alerts: async () => (await owner.call(alertsApi.list, { params })).items,
  };
}

/** Puts entries on the register as today's issue of the Journal, and waits for their alerts. */
export async function advertise(
  server: TestServer,
  entries: Partial<NewRegisterEntry>[],
  issue: Partial<NewRegisterImport> = {},
) {
  const work = server.beginWork();
  const { db, now } = work;
  const importId = await startRegisterImport(
    db,
    { source: 'journal', journalNo: ++lastJournalNo, publishedOn: dayInIndia(now), ...issue },
    now,
  );
  const usual = { mark: '', classes: [30], proprietor: 'Rival Foods LLP' };
  await addRegisterEntries(
    db,
    importId,
    entries.map((entry) => ({ ...usual, applicationNo: String(++lastApplicationNo), ...entry })),
  );
  await finishRegisterImport(db, importId, 'done', now);
  await queueMatching(work, { importId });
  await server.settle();
  return importId;
}
