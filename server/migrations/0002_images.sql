create table images (
  id uuid primary key,
  -- Null once the owner is deleted. A product's picture outlives the staff member who uploaded it.
  owner_id uuid references users on delete set null,
  width integer not null,
  height integer not null,
  bytes integer not null,
  -- The row comes before its files and goes after them, so a crash leaves no file that nothing names.
  stored boolean not null default false,
  -- When to ask next whether any feature uses it.
  review_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index on images (owner_id) include (bytes);
create index on images (review_at);
