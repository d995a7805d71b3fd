import { sql } from 'kysely';
import type { TestServer } from '../support/server';

/** Remembers every row and the time, so that each try starts from the same state and its changes can be listed. */
export async function takeSnapshot({ db, clock, inbox, settle }: TestServer) {
  const run = async <Row>(text: string) => (await sql.raw<Row>(text).execute(db)).rows;
  async function finishJobs() {
    await settle();
    await run(`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
      where run_at < now() + interval '1 year'`);
  }

  await finishJobs();
  const takenAt = clock.now();
  const messagesSent = inbox.messages.length;
  const tables = await run<{ name: string; columns: string }>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name <> 'worker_heartbeats'
    group by table_name`);
  const each = (separator: string, write: (name: string, columns: string) => string) =>
    tables.map(({ name, columns }) => write(name, columns)).join(separator);
  const guarded = await run<{ name: string }>(
    `select distinct event_object_table as name from information_schema.triggers where trigger_schema = 'public'`,
  );
  const triggers = (verb: string) =>
    guarded.map(({ name }) => `alter table ${name} ${verb} trigger user;`).join('');

  // Foreign keys are checked when a statement ends, so one statement can fill the tables in any order.
  await run(`
    create schema saved;
    ${each('', (name) => `create table saved.${name} as table ${name};`)}
    create view saved.present as ${each(' union all ', (name) => `select '${name} ' || t::text as line from ${name} t`)};
    create table saved.past as table saved.present;
    create function saved.changes() returns setof text language plpgsql as $$ begin
      return query select line from saved.present a full join saved.past b using (line)
        where a.line is null or b.line is null;
    end $$;
    create procedure saved.restore() language plpgsql as $$ begin
      ${triggers('disable')}
      with ${each(', ', (name) => `no_${name} as (delete from ${name})`)} delete from saved.past where false;
      with ${each(', ', (name, columns) => `old_${name} as (insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name})`)}
        delete from saved.past where false;
      ${triggers('enable')}
    end $$`);

  /** Each row that has come, gone or changed, and each SMS, mail and push sent. */
  async function changes() {
    await settle();
    const rows = await run<{ line: string }>('select saved.changes() as line');
    const messages = inbox.messages.slice(messagesSent).map(({ to, text }) => `message to ${to}: ${text}`);
    return [...rows.map(({ line }) => line), ...messages];
  }

  return {
    /** Goes back to the snapshot, and gives what had changed. */
    async rewind() {
      const changed = await changes();
      if (changed.length > 0) {
        await finishJobs();
        await run('call saved.restore()');
        inbox.messages.length = messagesSent;
      }
      clock.set(takenAt);
      return changed;
    },
  };
}
