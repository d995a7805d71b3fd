-- Lets the disputes of one client be found without reading everyone's.

-- Each party in "Asha Rao trading as Rao Foods". The path is fixed because a restore builds indexes with none.
create function party_keys(names text) returns text[] language plpgsql immutable strict parallel safe
set search_path from current as $$ begin
  return array(
    select party_key(part) from regexp_split_to_table(names, 'trading as|t/a|(sole )?proprietor of|[,;]', 'i') as part);
end $$;

create index on matters ((intake ->> 'applicationNo')) where kind = 'opposition';
create index matters_by_opposed_party on matters using gin (party_keys(intake ->> 'proprietor'))
  with (fastupdate = off) where kind = 'opposition';
create index matters_by_seller on matters using gin (party_keys(intake ->> 'seller'))
  with (fastupdate = off) where intake ->> 'reportId' is not null;
create index on alerts (application_no) where was_escalated;

-- An index of every proprietor on the register would slow its imports.
alter table register_entries add column is_challenged boolean not null default false;
update register_entries set is_challenged = true where id in (select entry_id from alerts where was_escalated);
create index challenged_proprietors on register_entries using gin (party_keys(proprietor))
  with (fastupdate = off) where is_challenged;

create function mark_entry_challenged() returns trigger language plpgsql as $$ begin
  update register_entries set is_challenged = true where id = new.entry_id and not is_challenged;
  return null;
end $$;
create trigger mark_entry_challenged after insert or update of was_escalated, entry_id on alerts
  for each row when (new.was_escalated) execute function mark_entry_challenged();
