create type amendment_status as enum ('pending', 'approved', 'change_asked');

-- A matter's latest amendment. The timeline keeps the record of earlier ones.
create table amendments (
  matter_id uuid primary key references matters on delete cascade,
  -- New with each amendment, so that an answer to an earlier one is refused.
  id uuid not null,
  status amendment_status not null,
  -- The particulars that the applicant last gave or approved.
  agreed_intake jsonb not null,
  note text,
  asked_change text,
  sent_at timestamptz not null,
  check ((status = 'change_asked') = (asked_change is not null))
);

create table patent_checklists (
  matter_id uuid primary key references matters on delete cascade,
  findings jsonb not null,
  checked_at timestamptz not null
);
