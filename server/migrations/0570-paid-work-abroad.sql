-- The packages that were priced in answer to a request to file abroad.
alter table abroad_plans add column quote_ids uuid[] not null default '{}';

-- The paid quote that a deadline is for. It has a day to start, and may have a priority date to keep.
alter table deadlines add column order_id uuid references orders on delete cascade;
create unique index on deadlines (order_id, is_minor) where order_id is not null;

alter type foreign_route add value 'pct';
