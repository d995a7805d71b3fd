alter type consultation_setback add value 'nobody_waited';
alter type consultation_setback add value 'cut_short';

alter table consultations
  add speaking_since timestamptz,
  add spoken_ms integer not null default 0,
  add expert_seated_since timestamptz,
  add expert_waited_ms integer not null default 0,
  add is_held boolean not null default false;

update consultations set is_held = true where connected_at is not null;
update consultations set expert_seated_since = expert_joined_at
where (id, expert_id) in (select consultation_id, user_id from room_seats);
