alter table news_posts add translations jsonb not null default '{}';
