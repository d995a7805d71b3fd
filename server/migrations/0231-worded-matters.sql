-- These columns now hold what happened and its values. Sentences that are already stored stay as they read.
create function pg_temp.as_typed(words text) returns jsonb language sql immutable strict as $$
  select jsonb_build_object('id', 'common.text', 'values', jsonb_build_object('text', words))
$$;

-- A table cannot be rewritten while an earlier migration's deferred triggers wait on it.
set constraints all immediate;

alter table timeline_events
  alter title type jsonb using case title
    when 'Certificate added' then '{"id": "requests.added.certificate"}'
    when 'Filing receipt added' then '{"id": "requests.added.receipt"}'
    else pg_temp.as_typed(title)
  end,
  alter note type jsonb using pg_temp.as_typed(note);

alter table deadlines
  alter title type jsonb using pg_temp.as_typed(title),
  alter basis type jsonb using pg_temp.as_typed(basis),
  alter if_missed type jsonb using pg_temp.as_typed(if_missed),
  alter outcome type jsonb using pg_temp.as_typed(outcome);

alter table add_on_offers alter note type jsonb using pg_temp.as_typed(note);

drop index document_requests_matter_id_lower_idx;
alter table document_requests
  alter label type jsonb using pg_temp.as_typed(label),
  alter note type jsonb using pg_temp.as_typed(note);
create unique index on document_requests (matter_id, lower(label #>> '{values,text}')) where status = 'open';
