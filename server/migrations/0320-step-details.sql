alter table docket_steps
  -- What the paper says beyond its dates.
  add details jsonb not null default '{}',
  -- The step that opened the opposition which this one belongs to.
  add opposition_id uuid references docket_steps on delete set null;
create index on docket_steps (opposition_id) where opposition_id is not null;
