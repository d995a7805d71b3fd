-- The day that a deadline's period runs from. It tells a corrected fact from a changed rule.
alter table deadlines add counted_from date;
-- A rewrite, since an update could leave trigger events that bar later migrations from this table.
alter table deadlines alter counted_from type date using case when key is not null then
  coalesce(to_date(substring(basis from '(\d{1,2} \w{3} \d{4}) · '), 'DD Mon YYYY'), counted_on)
end;
