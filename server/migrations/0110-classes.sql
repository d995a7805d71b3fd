create table class_term_imports (
  id uuid primary key default gen_random_uuid(),
  term_count integer not null,
  imported_at timestamptz not null
);
create unique index class_term_imports_only_one on class_term_imports ((true));

create table class_terms (
  import_id uuid not null references class_term_imports on delete cascade,
  position integer not null,
  nice_class smallint not null check (nice_class between 1 and 45),
  text text not null,
  primary key (import_id, position)
);
