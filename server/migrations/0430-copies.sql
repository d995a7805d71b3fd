alter type matter_kind add value 'takedown';
alter type matter_kind add value 'legal_notice';

-- Made afresh, because a value added to an enum cannot be used in the same transaction.
drop index orders_for_marks;
do $$
declare kinds text := (select string_agg(quote_literal(kind), ', ') from unnest(enum_range(null::grant_kind)) as kind);
begin
  alter type grant_kind rename to former_grant_kind;
  execute format('create type grant_kind as enum (%s, %L)', kinds, 'notice');
end $$;
alter table packages alter grants type grant_kind using grants::text::grant_kind;
alter table orders alter grants type grant_kind using grants::text::grant_kind;
drop type former_grant_kind;
create index orders_for_marks on orders (id) include (paid_at) where grants = 'filing' and service_type = 'trademark';

insert into packages
  (service_type, grants, variant, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
values
  (
    'watch', 'notice', 'takedown', '{}', 0, 199900, true,
    'Takedown notice to a platform',
    'For a copy on a marketplace, website or app',
    array['One notice to one platform, drafted for your approval', 'Sending it, and following up the answer', 'Tracking and deadline reminders'],
    array['A notice to the seller', 'Appeals and court action']
  ),
  (
    'watch', 'notice', 'legal_notice', '{}', 0, 399900, true,
    'Legal notice to a copier',
    'For someone who copies your mark, work or design',
    array['One notice to one seller, drafted for your approval', 'Sending it, and advice on the reply', 'Tracking and deadline reminders'],
    array['Tracing the seller, and test purchases', 'A settlement agreement, and court action']
  );

create table copy_reports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The owner's own application or registration, if they named one.
  matter_id uuid references matters on delete set null,
  alert_id uuid references alerts on delete set null,
  "right" text not null,
  subject text not null,
  seller text not null,
  seller_address text,
  -- Only ever text. Nothing fetches it.
  link text,
  account text not null,
  seen_on date not null,
  reported_at timestamptz not null
);
create index on copy_reports (user_id, reported_at, id);
create index on copy_reports (matter_id) where matter_id is not null;
create index on copy_reports (alert_id) where alert_id is not null;
create index on matters ((intake ->> 'reportId')) where intake ->> 'reportId' is not null;

create table copy_evidence (
  report_id uuid not null references copy_reports on delete cascade,
  document_id uuid not null references documents on delete cascade,
  position bigint generated always as identity,
  -- As they were when the file was reported.
  name text not null,
  sha256 text not null,
  received_at timestamptz not null,
  primary key (report_id, document_id)
);
create index on copy_evidence (document_id);

create function refuse_evidence_edit() returns trigger language plpgsql as $$
begin
  raise exception 'Evidence cannot be changed';
end $$;

-- Foreign keys act from inside triggers of their own, so removing a report or an account still gets through.
create trigger unalterable before update of name, sha256, received_at or delete on copy_evidence
  for each row when (pg_trigger_depth() = 0) execute function refuse_evidence_edit();

-- The review of a notice has no application. Its `proprietor` is the seller, and its `mark` what was copied.
alter table conflict_reviews
  alter application_no drop not null,
  add report_id uuid references copy_reports on delete set null,
  add "right" text not null default 'trademark',
  drop constraint conflict_reviews_check,
  add check (alert_id is not null or (mark is not null and (oppose_by is null) = (application_no is null)));
create unique index on conflict_reviews (user_id, party_key(proprietor)) where application_no is null;
create index on conflict_reviews (report_id) where report_id is not null;
