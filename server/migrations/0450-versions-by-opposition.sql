-- A mark can be opposed by several people, and each gets papers of their own.
alter table manuscript_versions add opposition_id uuid references docket_steps on delete set null;
create index on manuscript_versions (opposition_id) where opposition_id is not null;

-- A file may be deleted because it was another client's, so its words must not stay behind.
create function forget_version_words() returns trigger language plpgsql as $$
begin
  new.paragraphs = '{}';
  new.gaps = '{}';
  return new;
end $$;

create trigger forget_words before update on manuscript_versions
  for each row when (new.document_id is null) execute function forget_version_words();

update manuscript_versions set paragraphs = '{}', gaps = '{}' where document_id is null;
