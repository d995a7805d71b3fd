create table news_posts (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  summary text not null,
  -- Sanitised on its way in.
  body_html text not null,
  reading_minutes integer not null,
  -- Null for a draft, and in the future for a scheduled post.
  published_at timestamptz,
  is_quiet boolean not null,
  announced_at timestamptz,
  created_at timestamptz not null
);
create index on news_posts (published_at, id);
create index on news_posts (created_at, id);
create index on news_posts (published_at) where announced_at is null;

create index on notifications (once_key) where topic = 'news';
