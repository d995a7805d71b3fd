-- The server now keeps queue_places and experts.active_matters itself.
drop function place_in_queue, count_active_matters cascade;
drop function queue_places_of, lock_summaries, is_active;
