alter table users add column language_chosen_at timestamptz;
