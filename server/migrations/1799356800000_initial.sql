-- Up Migration

-- When each rationed thing may next be done, by whichever replica comes first.
create table turns (
  name text primary key,
  next_at timestamptz not null
);

create table elements (
  is_only_row boolean primary key default true check (is_only_row),
  line1 text not null,
  line2 text not null,
  epoch timestamptz not null,
  fetched_at timestamptz not null
);

create table trajectory (
  is_only_row boolean primary key default true check (is_only_row),
  issued_at timestamptz not null,
  body json not null
);

create table posts (
  id text primary key,
  kind text not null check (kind in ('blog', 'resource')),
  title text not null,
  published_at timestamptz not null,
  summary text not null,
  image_url text,
  original_url text not null,
  blocks json not null,
  awaits_notice boolean not null
);
create index on posts (published_at desc, id);

create table live_stream (
  is_only_row boolean primary key default true check (is_only_row),
  url text not null
);

create table push_tokens (
  token text not null,
  platform text not null check (platform in ('ios', 'android'))
);

-- A token can be too long for an index, and a queued job should not hold one. Both use this key.
create function push_token_key(token text) returns uuid
  language sql immutable parallel safe
  as 'select md5(token)::uuid';
create unique index on push_tokens (push_token_key(token), platform);

create table cloud_forecasts (
  lat real not null,
  lon real not null,
  forecast json not null,
  last_modified text,
  expires_at timestamptz not null,
  primary key (lat, lon)
);

create table diagnostic_counts (
  day date not null,
  area text not null,
  error_type text not null,
  platform text not null,
  app_version text not null,
  count bigint not null default 1,
  primary key (day, area, error_type, platform, app_version)
);

-- Down Migration

drop table diagnostic_counts, cloud_forecasts, push_tokens, live_stream, posts;
drop table trajectory, elements, turns;
drop function push_token_key;
