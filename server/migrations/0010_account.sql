-- Sign-ins that have proved the account's present number, as the first half of changing it.
create table phone_changes (
  session_id uuid primary key references sessions on delete cascade,
  proved_at timestamptz not null default now()
);

create index on users ((avatar ->> 'id'));
