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
