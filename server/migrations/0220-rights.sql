-- `type` names the service, which for a renewal or a change does not say what is renewed or changed.
alter table matters add "right" text;
update matters set "right" = case
  when type = 'renewal' then (select registration.type from matters as registration where registration.id = matters.parent_id)
  else type
end;
alter table matters alter "right" set not null,
  add constraint type_follows_right check (type::text = case when kind in ('renewal', 'maintenance') then 'renewal' else "right" end);
