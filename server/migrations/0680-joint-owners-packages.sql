-- Joint owners pay the full fee too. Only the starting texts change, so whatever an admin has edited stays.
do $$
declare wording record;
begin
  for wording in select * from (values
    (
      'name', 'Trademark filing for companies', 'Trademark filing for companies or joint owners',
      'ट्रेडमार्क फ़ाइलिंग (कंपनियों के लिए)', 'ट्रेडमार्क फ़ाइलिंग (कंपनियों या सह-मालिकों के लिए)'
    ),
    (
      'name', 'File and defend for companies', 'File and defend for companies or joint owners',
      'फ़ाइलिंग और बचाव (कंपनियों के लिए)', 'फ़ाइलिंग और बचाव (कंपनियों या सह-मालिकों के लिए)'
    ),
    (
      'audience',
      'For companies, LLPs, firms and others with no startup or Udyam certificate',
      'For joint owners, and for companies, LLPs, firms and others with no startup or Udyam certificate',
      'उन कंपनियों, LLP, फ़र्मों और दूसरों के लिए जिनके पास स्टार्टअप या उद्यम सर्टिफ़िकेट नहीं है',
      'सह-मालिकों के लिए, और उन कंपनियों, LLP, फ़र्मों और दूसरों के लिए जिनके पास स्टार्टअप या उद्यम सर्टिफ़िकेट नहीं है'
    )
  ) as wordings (field, english, new_english, hindi, new_hindi) loop
    update packages set
      name = case wording.field when 'name' then wording.new_english else name end,
      audience = case wording.field when 'audience' then wording.new_english else audience end,
      translations = case translations -> 'hi' ->> wording.field
        when wording.hindi then jsonb_set(translations, array['hi', wording.field], to_jsonb(wording.new_hindi))
        else translations end
    where (service_type, grants, fee_tier) = ('trademark', 'filing', 'other')
      and case wording.field when 'name' then name else audience end = wording.english;
  end loop;
end $$;
