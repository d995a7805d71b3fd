-- Form TM-P costs ₹1,800 for a new name and ₹900 for a new address. The new package keeps the service fee that the
-- admin has set for the one that it is split from, and is on sale if that one is.
insert into packages
  (service_type, grants, variant, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  'renewal', 'maintenance', 'name', '{}', 180000, 180000 + coalesce(price_inr - gov_fee_inr, 129900),
  coalesce(active, false),
  'Change of name',
  'For a trademark owner whose legal name has changed',
  array['One registration', 'Form TM-P prepared and filed'],
  array['A change of owner', 'Stamp paper and notary charges']
from (select) as one
left join packages on variant = 'name_or_address'
order by active desc, position
limit 1;

update packages set
  name = case name when 'Change of name or address' then 'Change of address' else name end,
  audience = case audience
    when 'For a trademark owner whose name or address has changed' then 'For a trademark owner who has moved'
    else audience
  end
where variant = 'name_or_address';
