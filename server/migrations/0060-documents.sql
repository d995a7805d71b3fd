create type document_folder as enum ('certificates', 'applications', 'agreements', 'evidence', 'other');

create table documents (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  -- The vault's owner, or their expert.
  uploaded_by uuid not null,
  file_id uuid not null unique references files,
  folder document_folder not null,
  name text not null,
  mime text not null,
  size_bytes bigint not null,
  sha256 text not null,
  uploaded_at timestamptz not null,
  unique (user_id, sha256, uploaded_by)
);
create index on documents (user_id, position);
create index on documents (user_id, folder, position) include (size_bytes);
call hold_files('documents', 'file_id');
