-- Locking a user's row here makes version order equal commit order, across API processes.
create table sync_counters (
  user_id uuid primary key references users on delete cascade,
  version bigint not null,
  journal_bytes bigint not null
);

-- One entry for each applied edit.
create table sync_journal (
  user_id uuid not null references users on delete cascade,
  version bigint not null,
  tag text not null,
  edit_id uuid not null,
  -- Null when the author is unknown, as for a row offered after a restore.
  device_id uuid,
  worked_on uuid[] not null,
  -- The edit as JSON in UTF-8. Null once one of its rows is erased.
  content bytea,
  applied_at timestamptz not null default now(),
  primary key (user_id, version),
  unique (edit_id, user_id)
);

-- Ids are made by devices, so they mean something only together with their user.
create table sync_rows (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  kind text not null,
  -- For a conflict note, the row that it is about.
  parent_id uuid,
  image_id uuid,
  -- Null once erased. It is json, since jsonb reorders keys and rejects NUL.
  fields json,
  bytes integer not null,
  -- The editing device's times, for display only.
  created_at text not null,
  updated_at text not null,
  deleted_at timestamptz,
  version bigint not null,
  tag text not null,
  primary key (id, user_id)
);
create index on sync_rows (user_id, version);
create index on sync_rows (parent_id, user_id) where parent_id is not null;
create index on sync_rows (image_id) where image_id is not null;
create index on sync_rows (deleted_at) where deleted_at is not null;
