-- The Registry's office that has the application, as the Journal prints it. An opposition is filed there.
alter table register_entries add office text;
