-- Choosing an expert would otherwise pass over every client.
create index experts_by_id on users (id) where role = 'expert';
