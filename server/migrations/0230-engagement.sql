-- The engagement has ended. An application that the office abandoned stays open for a review or appeal.
alter table matters add is_closed boolean not null default false check (not is_closed or status = 'abandoned');
update matters set is_closed = true where status = 'abandoned';
create index on matters (application_no) where application_no is not null;
create index on matters (registration_no) where registration_no is not null;

alter type move_cause add value 'appeal';

-- It opens again if the closing is taken back.
alter table document_requests add closed_with_matter boolean not null default false;

-- A reopened matter can be objected to or refused again.
alter table docket_steps drop constraint docket_steps_matter_id_moved_to_key, add note text;
create index on docket_steps (matter_id);
update docket_steps
set note = case when fixed_for is null then entry.note else substring(entry.note from '\n(.*)') end
from timeline_events as entry
where entry.id = entry_id and entry.undoes_id is null;

-- The recount removes a deadline that has lost its step, and says so.
alter table deadlines
  drop constraint deadlines_step_id_fkey,
  add foreign key (step_id) references docket_steps on delete set null;

alter table add_on_offers
  add offered_in matter_status,
  -- It was made for a running deadline, and so ends with it.
  add was_due boolean;
update add_on_offers as offer
set offered_in = (select status from matters where id = offer.matter_id),
  was_due = exists (
    select from deadlines, packages, unnest(covers) as covered
    where matter_id = offer.matter_id and packages.id = offer.package_id and closed_at is null and rule like '%' || covered
  );
alter table add_on_offers alter offered_in set not null, alter was_due set not null;
