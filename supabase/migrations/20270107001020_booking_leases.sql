-- One worker at a time moves a booking on. Each lease has a higher token than the last, and a
-- write needs the current one, so a worker that stalled past its lease changes nothing.

-- Longer than any one call to a seller or the gateway; each stored step renews it.
create function private.lease_end() returns timestamptz
language sql stable set search_path = '' as $$
  select now() + interval '45 seconds'
$$;

-- A booking as a worker needs it. Time is judged here, so that there is only one clock.
create function private.booking_job(booking public.bookings) returns jsonb
language sql stable set search_path = '' as $$
  select to_jsonb(booking) || jsonb_build_object(
    'source', (select to_jsonb(sources) from public.sources where id = booking.source_id),
    'quote_expired', booking.pay_by <= now(),
    'minutes_in_step', extract(epoch from now() - booking.step_since) / 60)
$$;

-- Null where there is nothing to do, or another worker holds the lease.
create function public.lease_booking(booking_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  update public.bookings set lease_token = lease_token + 1, lease_until = private.lease_end()
  where id = booking_id and due_at is not null and lease_until <= now()
  returning private.booking_job(bookings)
$$;

-- Stores the next step and what was learnt on the way. Null where the lease has lapsed.
create function public.save_booking_step(booking_id uuid, token bigint, changes jsonb, at_rest boolean)
returns jsonb language sql security definer set search_path = '' as $$
  update public.bookings set
    (step, status, failure, needs_support, payment_intent_id, sheet_url, confirmation_code) = (
      select next.step, next.status, next.failure, next.needs_support, next.payment_intent_id,
        next.sheet_url, next.confirmation_code
      from jsonb_populate_record(bookings, changes) next),
    step_since = now(),
    due_at = case when not at_rest then now() end,
    lease_until = case when at_rest then '-infinity' else private.lease_end() end
  where id = booking_id and lease_token = token and lease_until > now()
  returning private.booking_job(bookings)
$$;

-- Gives the lease up with the step unfinished. The longer it has waited, the later it is due.
create function public.postpone_booking(booking_id uuid, token bigint) returns void
language sql security definer set search_path = '' as $$
  update public.bookings set lease_until = '-infinity',
    due_at = now() + least(interval '20 seconds' + (now() - step_since) / 10, interval '30 minutes')
  where id = booking_id and lease_token = token and lease_until > now()
$$;

create function public.due_bookings(most integer) returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(array(
    select id from public.bookings where due_at <= now() and lease_until <= now()
    order by due_at limit most))
$$;

revoke execute on function private.lease_end, private.booking_job, public.lease_booking,
  public.save_booking_step, public.postpone_booking, public.due_bookings
  from public, anon, authenticated;
grant execute on function public.lease_booking, public.save_booking_step, public.postpone_booking,
  public.due_bookings to service_role;
