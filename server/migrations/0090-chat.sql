-- Kept under the thread's row lock, so that a list of threads never counts messages.
alter table threads
  add last_position integer not null default 0,
  add last_sender_id uuid,
  add last_preview text,
  add client_read_to integer not null default 0,
  add expert_read_to integer not null default 0,
  add client_unread integer not null default 0,
  add expert_unread integer not null default 0;
create index on threads (client_id) where client_unread > 0;
create index on threads (expert_id) where expert_unread > 0;

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  position integer not null,
  sender_id uuid not null references users on delete cascade,
  -- Made by the sender's device, so that a resend is recognised.
  client_uuid uuid not null,
  body text not null,
  attachment_id uuid references documents on delete set null,
  -- The file's name, type and size when it was sent. They outlive the document.
  attachment jsonb,
  card jsonb,
  sent_at timestamptz not null,
  unique (thread_id, position),
  unique (sender_id, client_uuid, thread_id)
);
create index on messages (attachment_id) where attachment_id is not null;
