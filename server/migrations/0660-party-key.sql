drop index conflict_reviews_user_id_party_key_idx;

-- "Rao Foods (P) Ltd", and "RAO FOODS PRIV ATE LIMITED" as a PDF may split it, are "Rao Foods Pvt. Ltd." too.
-- The key errs wide, since a match only asks the admin. `namesIn` errs narrow, since its match silences an alert.
create or replace function party_key(name text) returns text language sql immutable parallel safe as $$
  select nullif(regexp_replace(regexp_replace(lower(name),
    '\m(m/s|messrs|mr|mrs|ms|miss|shri|smt|dr|the|and|opc|p(?=\W+(ltd|limited))|pvt|private|ltd|limited|llp|co|company)\M|[[:space:][:punct:]]',
    '', 'g'), '(private|limited|company)+$', ''), '')
$$;

reindex index users_party_key_idx;
reindex index users_party_key_idx1;
reindex index matters_party_key_idx;

-- Reviews of one seller under two spellings become one, with the most cautious answer.
delete from conflict_reviews where id in (
  select id from (
    select id, row_number() over (
      partition by user_id, party_key(proprietor)
      order by array_position('{declined,accepted,namesake}', decision::text), asked_at
    ) as place
    from conflict_reviews where application_no is null and party_key(proprietor) is not null
  ) as reviews where place > 1
);
create unique index on conflict_reviews (user_id, party_key(proprietor)) where application_no is null;
