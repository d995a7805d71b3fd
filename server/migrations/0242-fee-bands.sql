create type fee_band as enum ('years_3_to_6', 'years_7_to_10', 'years_11_to_15', 'years_16_to_20');
alter table packages add fee_band fee_band;
alter table orders add fee_band fee_band;

-- The starting catalogue's unpaid years are known by their places, whatever the admin has edited: two to a band.
update packages set fee_band = (enum_range(null::fee_band))[(position - 55) / 2 + 1]
where variant = 'unpaid_year' and position between 55 and 62;

-- One that the admin added was paired with the yearly fee of the same amount.
update packages unpaid set fee_band = (
  select band from packages yearly join unnest(enum_range(null::fee_band)) band on band::text = yearly.variant
  where yearly.fee_tier = unpaid.fee_tier
  order by abs(yearly.gov_fee_inr - unpaid.gov_fee_inr), yearly.position desc
  limit 1
)
where variant = 'unpaid_year' and fee_band is null;

update orders set fee_band = packages.fee_band
from packages where packages.id = package_id and orders.variant = 'unpaid_year';
