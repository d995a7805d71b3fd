-- The record that a notice is about, by which a purge finds those that speak of a client.
create function record_mentioned(link text, once_key text) returns text language sql immutable parallel safe as $$
  select substring(link || ' ' || coalesce(once_key, '') from '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}')
$$;

create index on notifications (record_mentioned(link, once_key));
