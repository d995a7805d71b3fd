-- A withdrawn alert is kept, because notifications, chats and orders point at it.
alter table alerts
  add withdrawn_at timestamptz,
  add check (withdrawn_at is null or status = 'dismissed'),
  drop constraint alerts_watch_id_application_no_advertised_on_key;
create unique index alerts_once on alerts (watch_id, application_no, advertised_on) where withdrawn_at is null;
create index alerts_typed on alerts (advertised_on) where logged_by is not null and entry_id is null and withdrawn_at is null;
