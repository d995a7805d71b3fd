import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { reminderAfter } from '@mohar/domain/notifications/reminder-days';
import { alertEvents } from '@mohar/domain/watch/alerts-contract';
import { lastDayToOppose, OPPOSITION_REMINDER_DAYS } from '@mohar/domain/watch/opposition';
import { sourceOfEntry, WORDLESS_LOGO } from '@mohar/domain/watch/wording';
import { sql } from 'kysely';
import { toJson } from '../platform/database';
import { broadcast } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { RegisterEntry } from '../register/search-register';
import type { Phrase } from '@mohar/domain/wording/phrase';

interface Conflict {
  conflictingName: string;
  source: Phrase;
  classes: readonly number[];
  entryId?: string | null;
  applicationNo?: string | null;
  advertisedOn?: Day | null;
}

export interface NewAlert extends Conflict {
  watchId: string;
  similarity: number;
  reasons: Phrase[];
  note?: string | null;
  runId?: string;
  loggedBy?: string;
}

export const CONFLICT_COLUMNS = [
  'id',
  'mark',
  'classes',
  'applicationNo',
  'journalNo',
  'journalPage',
  'publishedOn',
] as const;

export function conflictWith(entry: Pick<RegisterEntry, (typeof CONFLICT_COLUMNS)[number]>): Conflict {
  return {
    entryId: entry.id,
    conflictingName: entry.mark || WORDLESS_LOGO,
    source: sourceOfEntry(entry),
    classes: entry.classes,
    applicationNo: entry.applicationNo,
    advertisedOn: entry.publishedOn,
  };
}

export function datesToOppose(
  { now }: Work,
  advertisedOn: Day | null = null,
): Record<'opposeBy' | 'remindOn', Day | null> {
  const opposeBy = advertisedOn && lastDayToOppose(advertisedOn);
  return {
    opposeBy,
    remindOn: opposeBy && reminderAfter(dayInIndia(now), opposeBy, OPPOSITION_REMINDER_DAYS),
  };
}

/**
 * Stores alerts, sends each live and returns the ids of those that were new. A watch hears of an application once,
 * and again only each time that it is advertised.
 */
export function raiseAlerts(work: Work, alerts: readonly NewAlert[]): Promise<string[]> {
  const dated = alerts.map((alert) => ({ ...alert, ...datesToOppose(work, alert.advertisedOn) }));
  return inTransaction(work, async (work) => {
    const { rows } = await sql<{ id: string; to: string[] }>`
      with added as (
        insert into alerts (
          watch_id, entry_id, run_id, logged_by, conflicting_name, source, similarity, reasons, note,
          application_no, classes, advertised_on, oppose_by, remind_on, found_at)
        select given.*, ${work.now} from jsonb_to_recordset(${toJson(dated)}) as given (
          "watchId" uuid, "entryId" uuid, "runId" uuid, "loggedBy" uuid, "conflictingName" text, source jsonb,
          similarity float8, reasons jsonb[], note text, "applicationNo" text, classes smallint[],
          "advertisedOn" date, "opposeBy" date, "remindOn" date)
        where "advertisedOn" is not null
          or not exists (
            select from alerts where watch_id = "watchId" and application_no = "applicationNo" and withdrawn_at is null)
        on conflict do nothing
        returning id, watch_id
      ), alerted as (
        update watches set active_at = ${work.now} where id in (select watch_id from added) returning id, thread_id
      )
      select added.id, array_remove(array[client_id, expert_id], null) as to
      from added join alerted on alerted.id = watch_id join threads on threads.id = thread_id`.execute(
      work.db,
    );
    await broadcast(
      work,
      rows.map((row) => ({ ...row, event: alertEvents.raised.name })),
    );
    return rows.map(({ id }) => id);
  });
}
