-- An opposition ordered by number has no alert, so its review keeps what an alert would say.
alter table conflict_reviews
  alter alert_id drop not null,
  add mark text,
  add proprietor text,
  add oppose_by date,
  add check (alert_id is not null or (mark is not null and oppose_by is not null));
