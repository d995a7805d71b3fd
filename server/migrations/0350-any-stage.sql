alter table matters
  -- Followed from what its owner entered, and not handled by the firm.
  add is_tracked boolean not null default false,
  -- The firm handled it before Mohar, on its own terms, so no deadline waits for a package to be bought.
  add is_billed_outside boolean not null default false,
  -- The status and dates last entered for a matter that began elsewhere.
  add entered jsonb,
  add reference text;
update matters set is_tracked = true where order_id is null;

drop index registrations_added_once;
create unique index registrations_added_once
  on matters (user_id, type, coalesce(registration_no, application_no), coalesce(nice_class, 0)) where is_tracked;

insert into packages
  (service_type, grants, variant, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
values (
  'trademark', 'add_on', 'take_over', '{}', 90000, 219900, true,
  'Take over a pending application',
  'For an application that you or another agent filed',
  array['Your expert becomes the agent on record, on Form TM-M', 'A review of the Registry’s file', 'Chat and calls until it is decided'],
  array['Replies, hearings and oppositions, which are sold separately', 'Stamp paper and notary charges']
);

create index on matters (user_id) where is_tracked and expires_on is null;
