-- A file that an expert has picked for a client is the expert's own until they send it.
alter table documents
  add picked_for uuid references users on delete cascade,
  drop constraint documents_user_id_sha256_uploaded_by_key;
create unique index documents_once on documents (sha256, coalesce(picked_for, user_id), uploaded_by);
create index on documents (picked_for) where picked_for is not null;
