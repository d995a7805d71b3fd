call add_service('design');
alter type matter_type add value 'design';

-- The same people may act for designs as for patents, and someone must be there to take the first one.
update experts set services = array_append(services, 'design')
where 'patent' = any(services) and credential in ('advocate', 'patent_agent');

-- The First Schedule of the Designs Rules, as amended in 2021.
insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  service::service_type, grants::grant_kind, variant, tier::fee_tier, '{}', fee * 100, (fee + service_fee) * 100, true,
  title || suffix, audience, included, excluded
from
  (values
    (1, 'design', 'filing', 'design', 1000, 4000, 3999, 'Design registration',
      array[
        'One design for one product, in one class',
        'Your photographs laid out as representation sheets',
        'Your application prepared and filed',
        'Tracking and deadline reminders until the decision'
      ],
      array['A reply or hearing, if the examiner objects', 'A search for earlier designs', 'Stamp paper and notary charges']),
    (2, 'design', 'add_on', 'design_month', 200, 800, 0, 'One more month to clear objections',
      array['Form 18 filed, and its government fee passed on at cost'],
      array['The reply itself', 'More than three months in all']),
    (3, 'renewal', 'renewal', 'design_extension', 2000, 8000, 1299, 'Design renewal',
      array['One design, for its last five years', 'Form 3 prepared and filed'],
      array['Changes of name, address or owner']),
    (4, 'renewal', 'renewal', 'design_restoration', 4000, 16000, 1299, 'Design restoration',
      array[
        'Form 4 prepared and filed, which the Controller may refuse',
        'The fee for five more years and the additional fee, paid once it is allowed'
      ],
      array['A hearing', 'Changes of name, address or owner'])
  ) as fees (place, service, grants, variant, small_fee, other_fee, service_fee, title, included, excluded),
  lateral (values
    ('small', small_fee, '', 'For individuals, DPIIT-recognised startups and Udyam-registered small enterprises'),
    ('other', other_fee, ' for companies', 'For companies, LLPs, firms and others with no startup or Udyam certificate')
  ) as tiers (tier, fee, suffix, audience)
order by place, fee;

insert into packages
  (service_type, grants, variant, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
values
  (
    'design', 'add_on', 'examination_reply', '{examination_reply}', 0, 249900, true,
    'Reply to examination report',
    'For a design that the examiner has objected to',
    array['One written reply, drafted and filed', 'Corrected representation sheets'],
    array['Hearings', 'Government fees for more time']
  ),
  (
    'design', 'add_on', 'hearing', '{hearing}', 0, 399900, true,
    'Hearing',
    'For a design that the Controller has listed for a hearing',
    array['Preparation of your case', 'Your expert appears at one hearing'],
    array['Further hearings and appeals']
  );
