-- The sellers that searches ask. Their keys are function secrets, never rows.

create table public.sources (
  id text primary key check (id ~ '^[a-z][a-z0-9-]{0,39}$'),
  name text not null,
  url text not null,
  protocol text not null default 'json' check (protocol in ('json', 'opentravel', 'opentravel-soap')),
  -- The address of a booking page, with {hotel}, {checkIn} and so on. OpenTravel replies have none.
  link_template text,
  batch_size integer not null default 200 check (batch_size between 1 and 2000),
  -- Null serves every hotel.
  chain_codes text[],
  -- Takes bookings made inside the app.
  books boolean not null default false,
  -- The hotel's or the chain's own booking engine.
  direct boolean not null default false,
  -- Is asked only about the hotels in source_hotels, by its own ids.
  own_hotel_ids boolean not null default false,
  support_phone text,
  support_email text,
  enabled boolean not null default true,
  constraint opentravel_hands_off check (protocol = 'json' or (link_template is not null and not books))
);

create table public.source_hotels (
  source_id text not null references public.sources on delete cascade,
  hotel_id integer not null references public.hotels on delete cascade,
  partner_hotel_id text not null,
  primary key (hotel_id, source_id),
  -- Deferrable, so that one UPDATE can swap the partner ids of two hotels.
  unique (source_id, partner_hotel_id) deferrable
);

alter table public.sources enable row level security;
alter table public.source_hotels enable row level security;
revoke all on public.sources, public.source_hotels from anon, authenticated;
grant select on public.sources, public.source_hotels to service_role;
