-- The device that was shown the link. It has no foreign key, because a link outlives an ordinary sign-out.
alter table calendar_feeds add session_id uuid;
