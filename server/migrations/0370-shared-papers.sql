-- The same for the same owners, in whatever order and style their names were typed.
create function owners_key(intake jsonb) returns text language sql immutable as $$
  select string_agg(name, '|' order by name) from (
    select regexp_replace(lower(written #>> '{}'), '[\s.,]', '', 'g')
    from jsonb_path_query(intake, 'strict $.**.ownerName') as written
  ) as owners (name)
$$;

alter table document_requests
  -- The `owners_key` of those whose other applications this paper serves too. Null when it serves its own alone.
  add serves_owners text,
  add e_stamp_id uuid references documents on delete set null;
create index on document_requests (serves_owners) where serves_owners is not null;
create index on document_requests (e_stamp_id) where e_stamp_id is not null;

-- The stamp that an authorisation needs.
create table stamp_values (
  state text primary key,
  value_inr integer not null check (value_inr > 0)
);
