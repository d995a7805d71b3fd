import { sql } from 'kysely';
import type { TestServer } from '../support/server';

// Each table notes that it was written to, so only those are compared and put back.
const SAVE_EVERY_TABLE = `
  create schema saved;
  create table saved.tables as
    select table_name::text as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name <> 'worker_heartbeats'
    group by table_name;
  create table saved.written (name text);

  create function saved.note_write() returns trigger language plpgsql as $$ begin
    insert into saved.written values (tg_table_name);
    return null;
  end $$;

  do $$ declare kept saved.tables; begin
    for kept in table saved.tables loop
      execute format('create table saved.%1$I as table %1$I;
        create trigger note_write after insert or update or delete or truncate on %1$I
        execute function saved.note_write()', kept.name);
    end loop;
  end $$;

  create function saved.changes() returns setof text language plpgsql as $$ declare written text; begin
    for written in select distinct name from saved.written loop
      return query execute format('select $1 || line
        from (select t::text as line from %1$I t) present
        full join (select t::text as line from saved.%1$I t) past using (line)
        where present.line is null or past.line is null', written) using written || ' ';
    end loop;
  end $$;

  -- As a replica, it fires no trigger and follows no foreign key.
  create procedure saved.restore() language plpgsql set session_replication_role = replica
  as $$ declare kept saved.tables; begin
    for kept in
      with written as (delete from saved.written returning name)
      select * from saved.tables where name in (table written)
    loop
      execute format('delete from %1$I; insert into %1$I (%2$s) overriding system value select %2$s from saved.%1$I',
        kept.name, kept.columns);
    end loop;
  end $$`;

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
  await run(SAVE_EVERY_TABLE);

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
