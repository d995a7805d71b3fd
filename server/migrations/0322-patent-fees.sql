-- The First Schedule of the Patents Rules, 2024. A fee that the admin already sells is left as it is.
insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  service::service_type, grants::grant_kind, variant, tier::fee_tier, '{}', fee * 100, (fee + service_fee) * 100, true,
  title || suffix, audience, array[included], array[excluded]
from
  (values
    (1, 'renewal', 'maintenance', 'patent_name_or_address', 320, 1600, 1299, 'Patent: change of name or address',
      'For a patent owner whose name or address has changed',
      'Request prepared and filed for one patent', 'A change of owner'),
    (2, 'renewal', 'maintenance', 'patent_owner', 1600, 8000, 1299, 'Patent: change of owner',
      'For a patent that has been sold, gifted or inherited',
      'Form 16 prepared and filed for one patent', 'Drafting the deed, stamp duty and notary charges'),
    (3, 'renewal', 'add_on', 'restoration_fee', 4800, 24000, 0, 'Additional fee for restoration',
      'For a patent whose restoration has been allowed',
      'The government fee, passed on at cost', 'The unpaid yearly fees'),
    (4, 'patent', 'add_on', 'reply_month', 1000, 4000, 0, 'One more month to reply',
      'For a reply to an examination report that needs more time, up to three months',
      'Form 4 filed, and its government fee passed on at cost', 'The reply itself'),
    (5, 'patent', 'add_on', 'statement_month', 2000, 10000, 0, 'One more month for Form 3 or Form 27',
      'For a late statement of foreign filings or of working, up to three months',
      'Form 4 filed, and its government fee passed on at cost', 'The statement itself'),
    (6, 'patent', 'add_on', 'general_month', 10000, 50000, 0, 'One more month under rule 138',
      'For any other period, which the Controller may extend by up to six months',
      'Form 4 filed, and its government fee passed on at cost', 'A refund if the Controller refuses'),
    (7, 'patent', 'add_on', 'pre_grant_opposition', 4000, 20000, 0, 'Fee to oppose a rival application',
      'For opposing someone else’s application before its grant',
      'Form 7A filed, and its government fee passed on at cost', 'Drafting the grounds, evidence and hearings'),
    (8, 'patent', 'add_on', 'post_grant_opposition', 8000, 40000, 0, 'Fee to oppose a rival patent',
      'For opposing someone else’s patent within a year of its grant being published',
      'Form 7 filed, and its government fee passed on at cost', 'Drafting the grounds, evidence and hearings')
  ) as fees (place, service, grants, variant, small_fee, other_fee, service_fee, title, audience, included, excluded),
  lateral (values ('small', small_fee, ''), ('other', other_fee, ', for companies')) as tiers (tier, fee, suffix)
where not exists (
  select from packages as sold where sold.variant = fees.variant and coalesce(sold.fee_tier::text, tier) = tier
)
order by place, fee;
