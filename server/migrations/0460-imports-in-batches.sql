-- A sheet's rows that are still to be written. Each leaves in the transaction that writes it.
create table import_rows (
  import_id uuid not null references portfolio_imports on delete cascade,
  position integer not null,
  user_id uuid not null references users on delete cascade,
  expert_id uuid references experts on delete cascade,
  -- Null for an update that only hands a matter to its expert.
  registration jsonb,
  -- For an update: its matter, and when that had last changed.
  matter_id uuid references matters on delete cascade,
  matter_updated_at timestamptz,
  primary key (import_id, position)
);
create index on import_rows (user_id);
create index on import_rows (expert_id);
create index on import_rows (matter_id) where matter_id is not null;

-- The rows that it set out to write. `added` and `updated` now rise as it goes.
alter table portfolio_imports add total integer;
update portfolio_imports set total = added + updated;

-- Any later event on the matter means that work has begun.
alter table imported_matters add last_event bigint;
update imported_matters set last_event = portfolio_imports.last_event from portfolio_imports where id = import_id;
alter table imported_matters alter last_event set not null;
alter table portfolio_imports alter total set not null, drop last_event;
