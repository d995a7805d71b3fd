alter table admin_actions
  add before jsonb,
  add after jsonb,
  -- Whose personal data those two may hold. A purge empties them first.
  add about_id uuid references users on delete set null;
create index on admin_actions (about_id) where about_id is not null;
