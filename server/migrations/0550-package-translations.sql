alter table packages add translations jsonb not null default '{}';

-- The package's name in every language, as it was when ordered. `package_name` stays as the name on the invoice.
alter table orders add package_label jsonb;
