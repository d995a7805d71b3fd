create type name_list as enum ('well-known-marks', 'drug-names', 'geographical-indications');

-- An official list that the admin has imported for the name check.
create table name_lists (
  list name_list primary key,
  import_id uuid not null,
  names text[] not null,
  name_count integer not null,
  imported_at timestamptz not null
);
