-- What a traveller asks of a booking. `caller` is the user whom an Edge Function has verified.

-- Asking how a booking stands can reach its seller or the gateway, so that too has a limit.
insert into public.rate_limits (action, label, per_caller, per_address, period)
values ('booking_update', 'booking updates', 60, 600, 'minute');

create function public.allow_recheck(caller jsonb) returns void
language sql security definer set search_path = '' as $$
  select private.spend_allowance('recheck', caller)
$$;

create function public.save_quote(caller jsonb, quote jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  owner uuid := private.user_of(caller);
  rate jsonb := quote -> 'sellerRate';
  zone text := (select time_zone from public.hotels where id = (rate ->> 'hotelId')::integer);
  expiry timestamptz := now() + (quote ->> 'lifetimeMs')::integer * interval '1 millisecond';
  quote_id uuid;
begin
  -- A checkout that began before the hotel's midnight may finish, but gains no more time.
  if (rate #>> '{stay,checkIn}')::date < (now() at time zone zone)::date then
    select max(expires_at) into expiry from public.quotes
    where user_id = owner and rate_id = quote ->> 'rateId' and expires_at > now();
    if expiry is null then
      return null;
    end if;
  end if;

  insert into public.quotes (user_id, rate_id, hotel_id, source_id, offer, seller_rate, expires_at)
  values (owner, quote ->> 'rateId', (rate ->> 'hotelId')::integer, quote ->> 'sourceId',
    quote -> 'offer', rate, expiry)
  returning id into quote_id;
  return jsonb_build_object('quoteId', quote_id, 'expiresAt', expiry, 'offer', quote -> 'offer');
end $$;

create function private.stay_range(stay jsonb) returns daterange
language sql stable set search_path = '' as $$
  select daterange((stay ->> 'checkIn')::date, (stay ->> 'checkOut')::date)
$$;

-- Returns { id } of the booking that this request made, now or before; or { blockedBy }, the id
-- of an attempt at the same nights whose outcome the traveller could not know at this quote.
create function public.open_booking(caller jsonb, request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  owner uuid := private.user_of(caller);
  request_key uuid := request ->> 'idempotencyKey';
  asked_quote uuid := request ->> 'quoteId';
  quote public.quotes;
  booking public.bookings;
begin
  -- One traveller's requests take turns, so that two taps cannot both find nothing here.
  perform from public.users where id = owner for no key update;

  select * into booking from public.bookings
  where user_id = owner
    and (idempotency_key = request_key or (quote_id = asked_quote and status <> 'failed'))
  order by idempotency_key = request_key desc;
  if booking.quote_id <> asked_quote then
    perform private.refuse(409, 'key_reused', 'That idempotency key belongs to another quote.');
  elsif found then
    perform public.attend_booking(caller, booking.id);
    return jsonb_build_object('id', booking.id);
  end if;

  select * into quote from public.quotes
  where id = asked_quote and user_id = owner and expires_at > now();
  if not found then
    perform private.refuse(410, 'quote_expired', 'This price has expired. Check it again.');
  end if;

  update public.bookings set sheet_closed = true
  where id = (
    select id from public.bookings
    where user_id = owner and hotel_id = quote.hotel_id
      and (status = 'pending' or (step = 'booked' and step_since > quote.created_at))
      and private.stay_range(stay) && private.stay_range(quote.seller_rate -> 'stay')
    limit 1)
  returning * into booking;
  if found then
    return jsonb_build_object('blockedBy', booking.id);
  end if;

  perform private.spend_allowance('booking', caller);
  insert into public.bookings (
    user_id, idempotency_key, quote_id, rate_id, hotel_id, source_id,
    hotel, seller, stay, offer, seller_rate,
    guest_first_name, guest_last_name, guest_email, guest_phone, special_request, membership,
    amount, currency, return_url, pay_by)
  values (
    owner, request_key, quote.id, quote.rate_id, quote.hotel_id, quote.source_id,
    private.hotel_copy(quote.hotel_id), private.seller_copy(quote.source_id),
    quote.seller_rate -> 'stay', quote.offer, quote.seller_rate,
    request #>> '{guest,firstName}', request #>> '{guest,lastName}', request #>> '{guest,email}',
    request #>> '{guest,phone}', request ->> 'specialRequest',
    (select jsonb_build_object('programId', programs.id, 'number', request ->> 'memberNumber')
      from public.hotels join public.loyalty_programs programs on chain_code = any (chain_codes)
      where hotels.id = quote.hotel_id and request ->> 'memberNumber' <> '' limit 1),
    (quote.offer ->> 'total')::bigint - (quote.offer ->> 'dueAtHotel')::bigint,
    quote.offer ->> 'currency', request ->> 'returnUrl', quote.expires_at)
  returning * into booking;
  return jsonb_build_object('id', booking.id);
end $$;

-- The caller's booking, with the address of its card sheet for as long as that takes a card.
create function public.read_booking(caller jsonb, booking_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  select jsonb_build_object('booking', to_jsonb(details),
    'sheetUrl', case when bookings.step = 'await_card' and not sheet_closed then sheet_url end)
  from public.bookings join public.booking_details details using (id)
  where id = booking_id and user_id = private.user_of(caller)
$$;

-- Lets the caller act on a booking of their own. Once its sheet is closed, a payment that has no
-- card is abandoned rather than awaited.
create function public.attend_booking(caller jsonb, booking_id uuid, close_sheet boolean default false)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.spend_allowance('booking_update', caller);
  update public.bookings set sheet_closed = sheet_closed or close_sheet
  where id = booking_id and user_id = private.user_of(caller);
  if not found then
    perform private.refuse(404, 'unknown_booking', 'We could not find that booking.');
  end if;
end $$;

create function public.request_cancellation(caller jsonb, booking_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  booking public.bookings;
begin
  perform public.attend_booking(caller, booking_id);
  select * into booking from public.bookings where id = booking_id for update;

  if booking.status = 'cancelled' or booking.step = 'cancel_reservation' then
    return;
  elsif booking.status <> 'confirmed' then
    perform private.refuse(409, 'not_confirmed', 'Only a confirmed booking can be cancelled.');
  elsif booking.offer ->> 'cancelUntil' is null then
    perform private.refuse(409, 'non_refundable', 'This booking is non-refundable.');
  elsif now() >= (booking.offer ->> 'cancelUntil')::timestamptz then
    perform private.refuse(409, 'deadline_passed', 'Free cancellation has ended for this booking.');
  end if;

  update public.bookings
  set step = 'cancel_reservation', step_since = now(), due_at = now(), cancel_requested_at = now()
  where id = booking_id;
end $$;

revoke execute on function private.stay_range, public.allow_recheck, public.save_quote,
  public.open_booking, public.read_booking, public.attend_booking, public.request_cancellation
  from public, anon, authenticated;
grant execute on function public.allow_recheck, public.save_quote, public.open_booking,
  public.read_booking, public.attend_booking, public.request_cancellation to service_role;
