-- Home shows deadlines before options, and would otherwise sort all that an owner has.
create index on deadlines (owner_id, is_option, due_on, id) where closed_at is null;
