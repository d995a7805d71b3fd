create type invoice_kind as enum ('invoice', 'credit_note');

-- Tax law keeps these after an account is purged, so they copy what they say and have no foreign key.
create table invoices (
  order_id uuid not null,
  kind invoice_kind not null,
  user_id uuid not null,
  financial_year integer not null,
  number integer not null check (number > 0),
  serial text not null,
  issued_at timestamptz not null,
  particulars jsonb not null,
  primary key (order_id, kind),
  unique (kind, financial_year, number)
);
create index on invoices (user_id, issued_at, serial);
create index on invoices (issued_at, serial);

create function refuse_invoice_change() returns trigger language plpgsql as $$
begin
  raise exception 'An issued invoice or credit note never changes';
end
$$;

create trigger invoices_never_change before update or delete on invoices
  for each row execute function refuse_invoice_change();
