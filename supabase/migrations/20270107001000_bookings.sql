-- Quotes and bookings. Only the Edge Functions write them, through the SQL functions that follow.

create table public.quotes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  rate_id text not null,
  hotel_id integer not null references public.hotels on delete cascade,
  source_id text not null references public.sources on delete cascade,
  offer jsonb not null,
  -- What the seller needs to find this price again: { token, hotelId, partnerId, stay }.
  seller_rate jsonb not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null
);
create index on public.quotes (user_id, rate_id);
create index on public.quotes (expires_at);

create table public.bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references public.users,
  idempotency_key uuid not null,
  quote_id uuid not null,
  rate_id text not null,
  hotel_id integer not null,
  source_id text not null references public.sources,

  -- Copies, because rates expire and the catalogue changes.
  hotel jsonb not null,
  seller jsonb not null,
  stay jsonb not null,
  offer jsonb not null,
  seller_rate jsonb not null,

  guest_first_name text,
  guest_last_name text,
  guest_name text generated always as (guest_first_name || ' ' || guest_last_name) stored,
  guest_email text,
  guest_phone text,
  special_request text,
  membership jsonb,

  -- The charge, in minor units: the total less what is due at the hotel.
  amount bigint not null check (amount > 0),
  currency text not null,
  return_url text not null,
  payment_intent_id text unique,
  sheet_url text,
  sheet_closed boolean not null default false,
  pay_by timestamptz not null,

  status text not null default 'pending'
    check (status in ('pending', 'confirmed', 'failed', 'cancelled')),
  confirmation_code text check (status <> 'confirmed' or confirmation_code is not null),
  failure text check (status <> 'failed' or failure is not null),
  cancel_requested_at timestamptz,
  -- What a seller or the gateway refused for good to undo, until a person has dealt with it.
  needs_support text,

  -- One of the steps in _shared/booking/flow.js. due_at is null while there is nothing to do.
  step text not null default 'create_intent',
  step_since timestamptz not null default now(),
  due_at timestamptz default now(),
  lease_token bigint not null default 0,
  lease_until timestamptz not null default '-infinity',

  created_at timestamptz not null default now(),
  unique (user_id, idempotency_key)
);
create unique index one_live_booking_a_quote on public.bookings (quote_id) where status <> 'failed';
create index on public.bookings (due_at) where due_at is not null;
create index on public.bookings (created_at) where user_id is null;

create function private.guard_booking() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (new.amount, new.currency, new.offer, new.stay)
    is distinct from (old.amount, old.currency, old.offer, old.stay) then
    raise check_violation using message = 'A booking''s price, terms and stay cannot change.';
  end if;

  if new.status = old.status
    or (old.status = 'pending' and new.status in ('confirmed', 'failed'))
    -- The traveller's request is what must beat the deadline; the seller may answer later.
    or (old.status = 'confirmed' and new.status = 'cancelled'
      and old.cancel_requested_at < (old.offer ->> 'cancelUntil')::timestamptz) then
    return new;
  end if;
  raise check_violation using
    message = format('A booking cannot go from %s to %s.', old.status, new.status);
end $$;

create trigger guard before update on public.bookings
for each row execute function private.guard_booking();

-- A hotel and a seller as a booking or a hand-off remembers them.
create function private.hotel_copy(hotel_id integer) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', hotels.id::text, 'name', hotels.name, 'address', address, 'city', city.name,
    'timeZone', hotels.time_zone, 'photoUrl', photo_urls[1])
  from public.hotels left join public.destinations city on city.id = hotels.city_id
  where hotels.id = hotel_copy.hotel_id
$$;

create function private.seller_copy(source_id text) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('id', id, 'name', name, 'phone', support_phone, 'email', support_email)
  from public.sources where id = source_id
$$;

-- A booking as its owner sees it. The seller's code waits until the money has been taken.
create view public.booking_details with (security_invoker) as
select id, status, step, failure, hotel, seller, stay, offer, amount, currency,
  case when status in ('confirmed', 'cancelled') then confirmation_code end as "confirmationCode",
  guest_name as "guestName", special_request as "specialRequest",
  needs_support as "needsSupport", created_at as "createdAt", due_at is null as settled,
  -- A checkout is no trip until a card has been given.
  step not in ('create_intent', 'await_card') and failure is distinct from 'abandoned' as "isTrip"
from public.bookings;

alter table public.quotes enable row level security;
alter table public.bookings enable row level security;
revoke all on public.quotes, public.bookings, public.booking_details from anon, authenticated;
grant select (id, user_id, rate_id, hotel_id, status, step, failure, hotel, seller, stay, offer,
  amount, currency, confirmation_code, guest_name, guest_email, guest_phone, special_request,
  needs_support, due_at, created_at) on public.bookings to authenticated;
grant select on public.booking_details to authenticated;
create policy "Users read their own bookings" on public.bookings
  for select to authenticated using (user_id = (select public.current_user_id()));

revoke execute on function private.guard_booking, private.hotel_copy, private.seller_copy
  from public, anon, authenticated;
