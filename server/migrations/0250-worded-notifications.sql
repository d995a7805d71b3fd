-- A notification holds phrases, which are worded when read. Sentences already stored become phrases that quote them.
alter table notifications
  alter title type jsonb using jsonb_build_object('id', 'common.text', 'values', jsonb_build_object('text', title)),
  alter body type jsonb using jsonb_build_object('id', 'common.text', 'values', jsonb_build_object('text', body));
