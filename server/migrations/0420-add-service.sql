-- A value added to an enum cannot be used until its transaction commits, and pending migrations share one.
-- So the type is made afresh, which lets one migration add a service and its packages.
create procedure add_service(service text) language plpgsql as $$
declare
  used record;
  indexes text := '';
begin
  -- An index whose condition names a service cannot follow its column to another type.
  for used in select * from pg_indexes where schemaname = current_schema and indexdef like '%::service_type%' loop
    indexes := indexes || used.indexdef || ';';
    execute format('drop index %I', used.indexname);
  end loop;
  alter type service_type rename to former_service_type;
  execute format('create type service_type as enum (%s, %L)', (
    select string_agg(quote_literal(enumlabel), ', ' order by enumsortorder)
    from pg_enum where enumtypid = to_regtype('former_service_type')
  ), service);
  for used in
    select table_schema, table_name, column_name from information_schema.columns
    where udt_name = 'former_service_type' and udt_schema = current_schema
  loop
    execute format(
      'alter table %I.%I alter %3$I type service_type using %3$I::text::service_type',
      used.table_schema, used.table_name, used.column_name
    );
  end loop;
  drop type former_service_type;
  execute indexes;
end
$$;
