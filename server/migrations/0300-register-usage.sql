-- How many owners use each word, beginning and ending, counted from the register.
create table register_usage (
  class smallint primary key,
  register_size integer not null,
  -- JSON, kept as text so that a server can parse one class at a time.
  parts text not null,
  digest text not null generated always as (md5(parts)) stored
);

-- Every search names its classes.
drop index register_keys_in_order;
