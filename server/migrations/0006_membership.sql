create table entitlements (
  user_id uuid not null references users on delete cascade,
  tier text not null check (tier in ('vip', 'svip')),
  expires_at date not null,
  primary key (user_id, tier)
);

-- The time zone that a user's device last reported. It decides when their last day ends.
create table user_clocks (
  user_id uuid primary key references users on delete cascade,
  utc_offset_min integer not null
);

create table plans (
  id uuid primary key,
  tier text not null check (tier in ('vip', 'svip')),
  days integer not null check (days > 0),
  price_cents integer not null check (price_cents > 0),
  on_sale boolean not null
);

create table redeemed_receipts (
  id text primary key,
  user_id uuid not null references users on delete cascade,
  at timestamptz not null default now()
);
create index on redeemed_receipts (user_id);
