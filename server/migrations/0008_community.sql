-- Reports make a post or comment hidden. Staff then make it visible or removed.
create type standing as enum ('visible', 'hidden', 'removed');

create table posts (
  id uuid primary key,
  serial bigint not null unique generated always as identity,
  author_id uuid not null references users on delete cascade,
  text text not null,
  images jsonb not null,
  status standing not null default 'visible',
  created_at timestamptz not null default now()
);
create index on posts (author_id, serial);

-- Finds the posts that show an image.
create table post_images (
  image_id uuid not null,
  post_id uuid not null references posts on delete cascade,
  primary key (image_id, post_id)
);
create index on post_images (post_id);

create table comments (
  id uuid primary key,
  serial bigint not null generated always as identity,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  status standing not null default 'visible',
  created_at timestamptz not null default now()
);
create index on comments (post_id, serial);
create index on comments (author_id);

create table reports (
  serial bigint primary key generated always as identity,
  post_id uuid references posts on delete cascade,
  comment_id uuid references comments on delete cascade,
  -- A report outlives its sender, or what it hid would drop out of review and stay hidden.
  reporter_id uuid references users on delete set null,
  reason text not null,
  note text not null,
  -- A reviewed report no longer counts, and keeps its sender from reporting the same thing again.
  reviewed boolean not null default false,
  created_at timestamptz not null default now(),
  check (num_nonnulls(post_id, comment_id) = 1),
  unique (post_id, reporter_id),
  unique (comment_id, reporter_id)
);
create index on reports (reporter_id);
create index on reports (serial) where not reviewed;

create table blocks (
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  serial bigint not null generated always as identity,
  primary key (user_id, blocked_id)
);
create index on blocks (blocked_id);
