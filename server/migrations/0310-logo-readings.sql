create type logo_problem as enum ('damaged', 'lost');

-- What was made of an advertised logo. Its main words are the entry's mark.
create table logo_readings (
  entry_id uuid primary key references register_entries on delete cascade,
  edition smallint not null,
  lines text[] not null,
  is_unsure boolean not null,
  shape bytea not null,
  problem logo_problem
);
-- Shapes do not compress.
alter table logo_readings alter shape set storage plain;

-- The shape of a watched logo. Empty when its picture cannot be read.
create table watched_shapes (
  document_id uuid primary key references documents on delete cascade,
  edition smallint not null,
  shape bytea not null
);

-- How near a logo that waits for review came to a watch.
create table logo_concerns (
  entry_id uuid not null references register_entries on delete cascade,
  watch_id uuid not null references watches on delete cascade,
  closeness double precision not null,
  primary key (entry_id, watch_id)
);
create index on logo_concerns (watch_id);

-- When null, the logo of the watch's matter is watched.
alter table watches add logo_document_id uuid references documents on delete set null;
create index on watches (logo_document_id) where logo_document_id is not null;
