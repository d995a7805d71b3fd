-- An alert's source and reasons are phrases, which are worded when read. Stored sentences become phrases that quote them.
create function pg_temp.quoted(sentence text) returns jsonb language sql immutable as $$
  select jsonb_build_object('id', 'common.text', 'values', jsonb_build_object('text', sentence))
$$;

create function pg_temp.all_quoted(sentences text[]) returns jsonb[] language sql immutable as $$
  select array(select pg_temp.quoted(sentence) from unnest(sentences) with ordinality as given (sentence, place) order by place)
$$;

alter table alerts
  alter reasons type jsonb[] using pg_temp.all_quoted(reasons),
  alter source type jsonb using case
    when source ~ '^Trade Marks Journal [1-9][0-9]{0,5}, page [1-9][0-9]{0,5}$' then jsonb_build_object(
      'id', 'alerts.source.page',
      'values', jsonb_build_object(
        'journalNo', substring(source from '[0-9]+')::integer, 'journalPage', substring(source from '[0-9]+$')::integer))
    else pg_temp.quoted(source)
  end;

drop function pg_temp.all_quoted(text[]), pg_temp.quoted(text);
