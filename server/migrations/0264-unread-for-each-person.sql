-- One person's place in a thread, while they have messages to read there. The thread's own marks are its sides':
-- they move when anyone on that side reads.
create table unread_threads (
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null references threads on delete cascade,
  read_to integer not null,
  unread integer not null check (unread > 0),
  primary key (user_id, thread_id)
);
create index on unread_threads (thread_id);

insert into unread_threads
select client_id, id, client_read_to, client_unread from threads where client_unread > 0
union all
select expert_id, id, expert_read_to, expert_unread from threads where expert_unread > 0 and expert_id is not null;
