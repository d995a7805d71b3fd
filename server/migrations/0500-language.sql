-- Null until the person or their device says, and English meanwhile.
alter table users add column language text;
