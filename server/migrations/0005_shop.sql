-- Products are taken off sale and never deleted, so orders can always name them.
create table products (
  id uuid primary key,
  serial bigint not null unique generated always as identity,
  name text not null,
  description text not null,
  search_text text not null,
  category text not null,
  price_cents integer not null check (price_cents > 0),
  stock integer not null check (stock >= 0),
  images jsonb not null,
  on_sale boolean not null
);
create index on products using gin (images jsonb_path_ops);

-- An order outlives its account, as a business record.
create table orders (
  id uuid primary key,
  number bigint not null unique generated always as identity (start with 100001),
  user_id uuid references users on delete set null,
  status text not null check (status in ('pending', 'paid', 'shipped', 'delivered', 'cancelled')),
  items jsonb not null,
  term jsonb,
  total_cents bigint not null,
  recipient jsonb,
  shipment jsonb,
  tracking_events jsonb not null,
  invoice jsonb,
  invoice_number text,
  pay_by timestamptz not null,
  paid_at timestamptz,
  created_at timestamptz not null default now()
);
create index on orders (user_id, number);
create index on orders (status, number);
create index on orders (paid_at);
create index orders_to_ship on orders (number) where status = 'paid' and term is null;
create index orders_to_invoice on orders (number)
  where invoice is not null and invoice_number is null and status not in ('pending', 'cancelled');
create unique index one_unpaid_membership on orders (user_id) where status = 'pending' and term is not null;
create index on orders (lower(recipient ->> 'name'));
create index on orders ((recipient ->> 'phone'));
create index on orders ((shipment ->> 'trackingNumber'));

create table payment_terms (
  only_row boolean primary key default true check (only_row),
  instructions text not null,
  pay_within_hours integer not null
);
insert into payment_terms (instructions, pay_within_hours) values ('', 72);
