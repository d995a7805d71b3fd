-- By import id, the names, number and address that each sheet added to a listing, so that undoing it forgets them.
alter table firm_clients add learnt jsonb not null default '{}';
