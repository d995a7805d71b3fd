-- Leaves out capitals, spaces, punctuation, and the words by which registers tell a logo from a name.
create function brand_key(name text) returns text language sql immutable as $$
  select coalesce(nullif(regexp_replace(
    lower(name), '\((logo|device|label|word)( ?mark)?\)$|\s(logo|device)$|[\s.,:;!''"‘’“”™®_–—-]', '', 'g'
  ), ''), name)
$$;

alter table matters
  -- Set when the owner puts a mark under a brand of another name.
  add brand_name text,
  -- The first of the matters that were ordered together. Null for that one, and for a matter ordered alone.
  add lead_id uuid references matters on delete set null;
alter table matters
  add brand_key text generated always as (
    case when "right" = 'trademark' and kind = 'application' then brand_key(coalesce(brand_name, title)) end
  ) stored,
  add is_logo boolean not null generated always as (
    intake ->> 'logoDocumentId' is not null
    or (order_id is null and title ~* '\((logo|device|label)( ?mark)?\)$|\s(logo|device)$')
  ) stored;
create index on matters (user_id, brand_key) where brand_key is not null;
create index on matters (lead_id) where lead_id is not null;
