create table staff_actions (
  id bigint primary key generated always as identity,
  staff_id uuid references users on delete set null,
  staff_name text not null,
  action text not null,
  subject_id text not null,
  subject text not null,
  detail text not null,
  at timestamptz not null default now()
);
create index on staff_actions (subject_id, id);
create index on staff_actions (staff_id);
