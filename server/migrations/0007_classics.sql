create table books (
  id uuid primary key,
  serial bigint generated always as identity unique,
  title text not null,
  category text not null,
  author text not null,
  edition text not null,
  source text not null,
  licence text not null,
  member_only boolean not null,
  withdrawn boolean not null default false,
  version text not null,
  length integer not null,
  contents json not null,
  fold_version integer not null
);

create table book_passages (
  book_id uuid not null references books on delete cascade,
  start integer not null,
  -- The passage folded for search, followed by the overlap.
  folded text collate "C" not null,
  -- The folded characters after the passage, as many as a hit that starts in it can reach.
  overlap text collate "C" not null,
  -- The start of the passage in which the overlap ends.
  reach integer not null,
  passage json not null,
  primary key (book_id, start)
);

-- Every search scans this column, so it stays in the row, uncompressed, for as long as the row fits a page.
alter table book_passages alter column folded set storage main;
