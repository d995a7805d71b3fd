create table invitations (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references users on delete cascade,
  invited_by uuid not null references users on delete cascade,
  name text not null,
  phone text not null,
  role membership_role not null check (role in ('partner', 'accountant')),
  -- The inviter passes it on themselves, so a slip in the number lets no stranger in.
  code text not null,
  expires_at timestamptz not null,
  unique (account_id, phone)
);
create index on invitations (phone);
create index on invitations (invited_by);

create table tasks (
  id uuid primary key default gen_random_uuid(),
  matter_id uuid not null references matters on delete cascade,
  title text not null,
  due_on date,
  assignee_id uuid not null references users,
  given_by uuid not null references users,
  given_at timestamptz not null,
  remind_on date,
  done_by uuid references users,
  done_at timestamptz
);
create index on tasks (matter_id);
create index on tasks (remind_on) where done_at is null;

alter table calendar_feeds add account_id uuid references users on delete cascade;
update calendar_feeds set account_id = user_id;
alter table calendar_feeds drop constraint calendar_feeds_pkey, add primary key (user_id, account_id);
create index on calendar_feeds (account_id);

-- A partner who deletes their own account leaves behind what they wrote in another's.
alter table messages drop constraint messages_sender_id_fkey;

-- Who has read an alert that someone else in the account has not.
alter table alerts add read_by uuid[] not null default '{}';

-- These name a person who may since have gone, as documents.uploaded_by does.
alter table orders add placed_by uuid;
alter table alerts add answered_by uuid;
alter table consultations add changed_by uuid;

-- When an account is handed on, its papers follow it. What they say stays as issued.
drop trigger invoices_never_change on invoices;
create trigger invoices_never_change before update on invoices for each row
  when (to_jsonb(old) - 'user_id' <> to_jsonb(new) - 'user_id') execute function refuse_invoice_change();
create trigger invoices_never_go before delete on invoices for each row execute function refuse_invoice_change();

create index on users (name, id) where role <> 'applicant';
