create sequence support_turns;

create table support_threads (
  user_id uuid primary key references users on delete cascade,
  state text not null check (state in ('waiting', 'answered', 'done')),
  -- Both are set when the state changes, so writing again does not cost a user their place in the queue.
  since timestamptz not null default now(),
  turn bigint not null default nextval('support_turns'),
  -- Message numbers: the newest, and the newest that each side has seen.
  last_number integer not null default 1,
  user_read integer not null default 0,
  agent_read integer not null default 0
);
create index on support_threads (state, turn);

create table support_messages (
  id uuid primary key,
  thread_user_id uuid not null references support_threads on delete cascade,
  number integer not null,
  from_agent boolean not null,
  text text not null,
  image jsonb,
  image_id uuid generated always as ((image ->> 'id')::uuid) stored,
  sent_at timestamptz not null default clock_timestamp(),
  unique (thread_user_id, number)
);
create index on support_messages (image_id) where image_id is not null;
