-- The classes that a part of the Journal advertises. Null for a table, and for parts imported before this was kept.
alter table register_imports add printed_classes smallint[];
