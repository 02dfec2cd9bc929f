create table staff_actions (
  id bigint primary key generated always as identity,
  staff_id uuid references users on delete set null,
  staff_name text not null,
  action text not null,
  subject_id text not null,
  subject text not null,
  detail text not null,
  search_text text generated always as (lower(normalize(subject || ' ' || detail || ' ' || staff_name, nfkc))) stored,
  at timestamptz not null default now()
);
create index on staff_actions (subject_id, id);
create index on staff_actions (staff_id);
