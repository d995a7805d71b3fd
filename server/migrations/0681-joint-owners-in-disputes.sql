-- The firm acts for every owner of an application, not only the first.
create function joint_party_keys(intake jsonb) returns text[] language plpgsql immutable strict parallel safe
set search_path from current as $$ begin
  return array(select party_key(written #>> '{}') from jsonb_path_query(intake, '$.jointOwners[*].ownerName') as written);
end $$;

create index matters_by_joint_owner on matters using gin (joint_party_keys(intake))
  with (fastupdate = off) where intake -> 'jointOwners' -> 0 ->> 'ownerName' is not null;

-- "Asha Rao and Vikram Shah" may be two parties, as "Rao and Sons" is one, so it is read both ways.
create or replace function party_keys(names text) returns text[] language plpgsql immutable strict parallel safe
set search_path from current as $$ begin
  return array(
    select distinct party_key(party)
    from regexp_split_to_table(names, 'trading as|t/a|(sole )?proprietor of|[,;]', 'i') as part,
      unnest(part || regexp_split_to_array(part, '\mand\M|&|\m[1-9][.)]', 'i')) as party
    where party_key(party) is not null);
end $$;

reindex index matters_by_opposed_party;
reindex index matters_by_seller;
reindex index challenged_proprietors;
