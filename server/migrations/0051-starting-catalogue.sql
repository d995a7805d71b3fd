-- The starting catalogue, which the admin edits. Amounts are paise, with GST included.
insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
values
  (
    'trademark', 'filing', 'mark', 'small', '{}', 450000, 579900, true,
    'Trademark filing',
    'For individuals, DPIIT-recognised startups and Udyam-registered small enterprises',
    array[
      'One mark in one class',
      'An expert checks the mark, class and wording',
      'Your application prepared and filed',
      'Tracking and deadline reminders until the decision'
    ],
    array[
      'A reply or hearing, if the examiner objects',
      'Defending the mark if someone opposes it',
      'Stamp paper and notary charges'
    ]
  ),
  (
    'trademark', 'filing', 'mark', 'small', '{examination_reply,hearing}', 450000, 999900, true,
    'File and defend',
    'For individuals, DPIIT-recognised startups and Udyam-registered small enterprises',
    array[
      'One mark in one class',
      'An expert checks the mark, class and wording',
      'Your application prepared and filed',
      'Tracking and deadline reminders until the decision',
      'A written reply, if the examiner objects',
      'One hearing before the Registrar'
    ],
    array['Further hearings and appeals', 'Defending the mark if someone opposes it', 'Stamp paper and notary charges']
  ),
  (
    'trademark', 'filing', 'mark', 'other', '{}', 900000, 1029900, true,
    'Trademark filing for companies',
    'For companies, LLPs, firms and others with no startup or Udyam certificate',
    array[
      'One mark in one class',
      'An expert checks the mark, class and wording',
      'Your application prepared and filed',
      'Tracking and deadline reminders until the decision'
    ],
    array[
      'A reply or hearing, if the examiner objects',
      'Defending the mark if someone opposes it',
      'Stamp paper and notary charges'
    ]
  ),
  (
    'trademark', 'filing', 'mark', 'other', '{examination_reply,hearing}', 900000, 1449900, true,
    'File and defend for companies',
    'For companies, LLPs, firms and others with no startup or Udyam certificate',
    array[
      'One mark in one class',
      'An expert checks the mark, class and wording',
      'Your application prepared and filed',
      'Tracking and deadline reminders until the decision',
      'A written reply, if the examiner objects',
      'One hearing before the Registrar'
    ],
    array['Further hearings and appeals', 'Defending the mark if someone opposes it', 'Stamp paper and notary charges']
  ),
  (
    'copyright', 'filing', 'work', null, '{}', 50000, 129900, true,
    'Writing, music, art or software',
    'For books, lyrics, compositions, artwork and code not used to brand goods or services',
    array[
      'One work',
      'An expert checks ownership and the papers needed',
      'Your application prepared and filed',
      'Tracking until the decision'
    ],
    array['Contested objections and hearings', 'Action against copying']
  ),
  (
    'copyright', 'filing', 'sound_recording', null, '{}', 200000, 329900, true,
    'Sound recording',
    'For the producer of a recorded song, podcast or other audio',
    array[
      'One recording',
      'An expert checks ownership and the papers needed',
      'Your application prepared and filed',
      'Tracking until the decision'
    ],
    array[
      'The lyrics and composition, which are separate works',
      'Contested objections and hearings',
      'Action against copying'
    ]
  ),
  (
    'copyright', 'filing', 'film', null, '{}', 500000, 649900, true,
    'Film or video',
    'For the producer of a film, advertisement or other video',
    array[
      'One film',
      'An expert checks ownership and the papers needed',
      'Your application prepared and filed',
      'Tracking until the decision'
    ],
    array[
      'The script and music, which are separate works',
      'Contested objections and hearings',
      'Action against copying'
    ]
  ),
  (
    'copyright', 'filing', 'goods_artwork', null, '{}', 1100000, 1349900, true,
    'Logo or label used on goods',
    'For artwork that is, or could be, used to brand goods or services',
    array[
      'One artwork',
      'Search certificate from the Trade Marks Registry (Form TM-C)',
      'Your application prepared and filed',
      'Tracking until the decision'
    ],
    array['Registering the logo as a trademark', 'Contested objections and hearings', 'Action against copying']
  ),
  (
    'patent', 'filing', 'provisional', 'small', '{}', 160000, 999900, true,
    'Provisional application',
    'For individuals, startups, small entities and educational institutions',
    array[
      'An expert checks the legal requirements',
      'Provisional specification of up to 30 pages, drafted and filed',
      'Reminders for the complete specification, due in 12 months'
    ],
    array[
      'The complete specification and examination',
      'A search of earlier inventions',
      'Government fees for extra pages'
    ]
  ),
  (
    'patent', 'filing', 'complete', 'small', '{}', 560000, 2999900, true,
    'Complete application',
    'For individuals, startups, small entities and educational institutions',
    array[
      'An expert checks the legal requirements',
      'Complete specification of up to 30 pages and 10 claims, drafted and filed',
      'Request for examination (Form 18)',
      'Tracking and deadline reminders until the decision'
    ],
    array[
      'Reply to the examination report, and hearings',
      'A search of earlier inventions',
      'Government fees for extra pages or claims',
      'Yearly fees, and filing abroad'
    ]
  ),
  (
    'patent', 'filing', 'provisional', 'other', '{}', 800000, 1639900, true,
    'Provisional application for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array[
      'An expert checks the legal requirements',
      'Provisional specification of up to 30 pages, drafted and filed',
      'Reminders for the complete specification, due in 12 months'
    ],
    array[
      'The complete specification and examination',
      'A search of earlier inventions',
      'Government fees for extra pages'
    ]
  ),
  (
    'patent', 'filing', 'complete', 'other', '{}', 2800000, 5239900, true,
    'Complete application for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array[
      'An expert checks the legal requirements',
      'Complete specification of up to 30 pages and 10 claims, drafted and filed',
      'Request for examination (Form 18)',
      'Tracking and deadline reminders until the decision'
    ],
    array[
      'Reply to the examination report, and hearings',
      'A search of earlier inventions',
      'Government fees for extra pages or claims',
      'Yearly fees, and filing abroad'
    ]
  ),
  (
    'trademark', 'add_on', 'examination_reply', null, '{examination_reply}', 0, 249900, true,
    'Reply to examination report',
    'For an application that the examiner has objected to',
    array['Study of the report and the marks that it cites', 'One written reply, drafted and filed'],
    array['Hearings', 'Stamp paper and notary charges']
  ),
  (
    'trademark', 'add_on', 'hearing', null, '{hearing}', 0, 399900, true,
    'Hearing',
    'For an application that the Registry has listed for a hearing',
    array['Preparation of your case', 'Your expert appears at one hearing'],
    array['Further hearings and appeals', 'The government fee for an adjournment']
  ),
  (
    'trademark', 'opposition', 'opposition', null, '{}', 270000, 799900, true,
    'Notice of opposition',
    'For opposing a mark within four months of its advertisement',
    array['One application in one class', 'Grounds drafted and Form TM-O filed', 'Tracking and deadline reminders'],
    array['The evidence stages and the hearing', 'Appeals, and any costs awarded']
  ),
  (
    'trademark', 'add_on', 'counter_statement', null, '{counter_statement}', 270000, 799900, true,
    'Counter-statement',
    'For an application that someone has opposed',
    array['Study of the notice of opposition', 'Counter-statement drafted and filed on Form TM-O, for one class'],
    array['The evidence stages and the hearing', 'Appeals, and any costs awarded']
  ),
  (
    'trademark', 'add_on', 'fee_difference', null, '{}', 450000, 450000, true,
    'Filing fee difference',
    'For an application on which the Registry has refused the lower fee',
    array['The extra government fee, passed on at cost'],
    array['Any further work on the application']
  ),
  (
    'renewal', 'renewal', 'on_time', null, '{}', 900000, 1049900, true,
    'Trademark renewal',
    'For a mark that expires within a year',
    array[
      'One mark in one class, for ten more years',
      'Form TM-R prepared and filed',
      'Reminders for the next term'
    ],
    array['Other classes', 'Changes of name, address or owner']
  ),
  (
    'renewal', 'renewal', 'late', null, '{}', 1350000, 1499900, true,
    'Late trademark renewal',
    'For a mark that expired in the last six months',
    array[
      'One mark in one class, for ten more years',
      'Form TM-R prepared and filed',
      'The government surcharge for renewing late'
    ],
    array['Other classes', 'Changes of name, address or owner']
  ),
  (
    'renewal', 'renewal', 'restoration', null, '{}', 1800000, 2049900, true,
    'Trademark restoration',
    'For a mark that expired six to twelve months ago',
    array[
      'Request to restore and renew one mark in one class, which the Registrar may refuse',
      'Form TM-R prepared and filed'
    ],
    array[
      'Other classes',
      'Changes of name, address or owner',
      'Hearings, or a new application if restoration is refused'
    ]
  ),
  (
    'renewal', 'renewal', 'years_3_to_6', 'small', '{}', 80000, 209900, true,
    'Patent yearly fee, years 3 to 6',
    'For individuals, startups, small entities and educational institutions',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_3_to_6', 'other', '{}', 400000, 529900, true,
    'Patent yearly fee, years 3 to 6, for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_7_to_10', 'small', '{}', 240000, 369900, true,
    'Patent yearly fee, years 7 to 10',
    'For individuals, startups, small entities and educational institutions',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_7_to_10', 'other', '{}', 1200000, 1329900, true,
    'Patent yearly fee, years 7 to 10, for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_11_to_15', 'small', '{}', 480000, 609900, true,
    'Patent yearly fee, years 11 to 15',
    'For individuals, startups, small entities and educational institutions',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_11_to_15', 'other', '{}', 2400000, 2529900, true,
    'Patent yearly fee, years 11 to 15, for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_16_to_20', 'small', '{}', 800000, 929900, true,
    'Patent yearly fee, years 16 to 20',
    'For individuals, startups, small entities and educational institutions',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'renewal', 'years_16_to_20', 'other', '{}', 4000000, 4129900, true,
    'Patent yearly fee, years 16 to 20, for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array['One year of one patent, paid to the Patent Office', 'Reminders for the next year'],
    array['Late fees and restoration', 'Statements of working (Form 27)']
  ),
  (
    'renewal', 'maintenance', 'name_or_address', null, '{}', 90000, 219900, true,
    'Change of name or address',
    'For a trademark owner whose name or address has changed',
    array['One registration', 'Request prepared and filed with the Registry'],
    array['A change of owner', 'Stamp paper and notary charges']
  ),
  (
    'renewal', 'maintenance', 'owner', null, '{}', 900000, 1149900, true,
    'Change of owner',
    'For a trademark that has been sold, gifted or inherited',
    array['One mark', 'An expert checks the transfer papers', 'Form TM-P prepared and filed'],
    array['Drafting the deed of assignment', 'Stamp duty and notary charges']
  ),
  (
    'renewal', 'add_on', 'fee_difference', null, '{}', 450000, 450000, true,
    'Renewal fee difference',
    'For a renewal that has slipped into a later period with a higher fee',
    array['The extra government fee, passed on at cost'],
    array['Any further work on the renewal']
  ),
  (
    'watch', 'watch', 'year', null, '{}', 0, 199900, true,
    'Watch for 12 months',
    'For the owner of a mark or a creative work',
    array[
      'One mark or work for 12 months',
      'A mark is compared with each Trade Marks Journal that we load',
      'Alerts about conflicts that your expert finds',
      'Ask your expert about any alert'
    ],
    array['Automatic scanning of websites, shops or social media', 'Oppositions, legal notices and court action']
  ),
  (
    'consult', 'call', 'half_hour', null, '{}', 0, 129900, true,
    '30-minute consultation',
    'For anyone with a question. Calls about an active matter are already included in it',
    array[
      'One 30-minute video call at a time that you pick',
      'Chat to share papers beforehand',
      'Cancel up to 2 hours before and book again'
    ],
    array['A written opinion', 'Drafting or filing']
  );

-- Work and fees that only some matters come to.
insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
values
  (
    'trademark', 'add_on', 'evidence', null, '{evidence}', 0, 799900, true,
    'Evidence in an opposition',
    'For either side, once the counter-statement is in',
    array['One round of evidence', 'Affidavit drafted, and filed with your exhibits'],
    array['The hearing', 'Stamp paper and notary charges']
  ),
  (
    'patent', 'add_on', 'examination_reply', null, '{examination_reply}', 0, 1499900, true,
    'Reply to examination report',
    'For a patent application that the examiner has objected to',
    array['Study of the report and the inventions that it cites', 'One written reply, drafted and filed'],
    array['Hearings', 'Government fees for more time, amendments or extra claims']
  ),
  (
    'patent', 'add_on', 'hearing', null, '{hearing}', 0, 999900, true,
    'Hearing',
    'For an application that the Controller has listed for a hearing',
    array['Your expert appears at one hearing', 'Written submissions after it'],
    array['Further hearings, oppositions and appeals', 'The government fee for an adjournment']
  ),
  (
    'patent', 'add_on', 'fee_difference', null, '{}', 640000, 640000, true,
    'Filing fee difference',
    'For an application on which the Patent Office has refused the lower fee',
    array['The extra government fee on Form 1, passed on at cost'],
    array['Any further work on the application']
  ),
  (
    'patent', 'add_on', 'fee_difference', null, '{}', 1600000, 1600000, true,
    'Examination fee difference',
    'For an examination request on which the Patent Office has refused the lower fee',
    array['The extra government fee on Form 18, passed on at cost'],
    array['Any further work on the application']
  ),
  (
    'copyright', 'add_on', 'hearing', null, '{hearing}', 0, 399900, true,
    'Hearing',
    'For an application that the Copyright Office has listed for a hearing',
    array['Preparation of your case', 'Your expert appears at one hearing'],
    array['Further hearings and appeals']
  ),
  (
    'renewal', 'add_on', 'hearing', null, '{hearing}', 0, 399900, true,
    'Hearing on a restoration or change',
    'For a request that the office has listed for a hearing',
    array['Preparation of your case', 'Your expert appears at one hearing'],
    array['Further hearings and appeals', 'The government fee for an adjournment']
  ),
  (
    'renewal', 'renewal', 'patent_restoration', 'small', '{}', 240000, 739900, true,
    'Patent restoration',
    'For individuals, startups, small entities and educational institutions',
    array['Request to restore one patent, which the Controller may refuse', 'Form 15 and its statement prepared and filed'],
    array['The unpaid yearly fees and the additional fee, due if it is allowed', 'Hearings and oppositions']
  ),
  (
    'renewal', 'renewal', 'patent_restoration', 'other', '{}', 1200000, 1699900, true,
    'Patent restoration for companies',
    'For companies and others that are not a startup, small entity or educational institution',
    array['Request to restore one patent, which the Controller may refuse', 'Form 15 and its statement prepared and filed'],
    array['The unpaid yearly fees and the additional fee, due if it is allowed', 'Hearings and oppositions']
  );

insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  'renewal', 'add_on', 'late_' || months, tier::fee_tier, '{}', monthly * months, monthly * months, true,
  format('Patent late charge, %s%s', case months when 1 then '1 month' else months || ' months' end, suffix),
  'For a yearly fee that is paid after its due date',
  array['Form 4 filed, and its government fee passed on at cost'],
  array['The yearly fee itself']
from (values ('small', 48000, ''), ('other', 240000, ', for companies')) as tiers (tier, monthly, suffix),
  generate_series(1, 6) as months
order by months, monthly;

insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  'renewal', 'add_on', 'unpaid_year', fee_tier, '{}', gov_fee_inr, gov_fee_inr, true,
  replace(name, 'Patent', 'Unpaid'),
  'For a patent whose restoration has been allowed',
  array['The government fee for one year, passed on at cost'],
  array['Other years', 'The additional fee for restoration']
from packages
where variant like 'years%'
order by position;

insert into packages
  (service_type, grants, variant, fee_tier, covers, gov_fee_inr, price_inr, active, name, audience, inclusions, exclusions)
select
  'renewal', 'maintenance', work || '_' || change, null, '{}', fee, fee + service_fee, true,
  title || ': ' || label,
  audience,
  array['One work', 'An expert checks the proof', 'Request prepared and filed with the Copyright Office'],
  array[excluded, 'Stamp duty and notary charges']
from
  (values
    ('work', 20000, 'writing, music, art or software'),
    ('goods_artwork', 100000, 'logo or label'),
    ('sound_recording', 100000, 'sound recording'),
    ('film', 200000, 'film or video')
  ) as works (work, fee, label),
  (values
    ('name_or_address', 129900, 'Change of name or address',
      'For a copyright owner whose name or address has changed', 'A change of owner'),
    ('owner', 249900, 'Change of owner',
      'For a copyright that has been sold, gifted or inherited', 'Drafting the deed of assignment')
  ) as changes (change, service_fee, title, audience, excluded)
order by fee, work, service_fee;
