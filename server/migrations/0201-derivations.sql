-- Under which rules each kind of derived data was last rebuilt, and how far that has come.
create table derivations (
  name text primary key,
  fingerprint text not null,
  next_cursor text,
  finished_at timestamptz
);

create index register_keys_of_application on register_keys (application_no);
