begin;
select plan(15);

insert into auth.users (id) values ('00000000-0000-4000-8000-00000000b00c');
insert into public.sources (id, name, url) values ('tested', 'Tested', 'https://example.com');
insert into public.hotels (id, name, lat, lon, country, time_zone)
values (-1, 'Tested', 35.7, 139.7, 'JP', 'Asia/Tokyo');

create function pg_temp.caller() returns jsonb language sql
return '{"id": "tested", "authUid": "00000000-0000-4000-8000-00000000b00c"}'::jsonb;

-- The deadline is written in Tokyo's time, as a seller there would give it.
create function pg_temp.new_booking(status text, time_to_cancel interval default '1 day') returns uuid
language sql as $$
  insert into public.bookings (user_id, idempotency_key, quote_id, rate_id, hotel_id, source_id, hotel,
    seller, stay, offer, seller_rate, amount, currency, return_url, pay_by, status, confirmation_code, failure)
  values (private.user_of(pg_temp.caller()), gen_random_uuid(), gen_random_uuid(), '', -1, 'tested',
    '{}', '{}', '{}',
    jsonb_build_object('cancelUntil', (now() + time_to_cancel) at time zone 'Asia/Tokyo' || '+09:00'),
    '{}', 100, 'JPY', '', now(), status, 'CODE', 'declined')
  returning id
$$;

create function pg_temp.may_change(before text, after text, asked_at timestamptz) returns boolean
language plpgsql as $$
declare
  booking uuid := pg_temp.new_booking(before);
begin
  update public.bookings set cancel_requested_at = asked_at where id = booking;
  update public.bookings set status = after where id = booking;
  return true;
exception when check_violation then
  return false;
end $$;

select set_eq(
  $$ with statuses (name) as (values ('pending'), ('confirmed'), ('failed'), ('cancelled'))
     select a.name || ' to ' || b.name from statuses a, statuses b
     where a.name <> b.name and pg_temp.may_change(a.name, b.name, now()) $$,
  array['pending to confirmed', 'pending to failed', 'confirmed to cancelled'],
  'the database allows three changes of status and no other');
select ok(not pg_temp.may_change('confirmed', 'cancelled', null), 'nothing is cancelled unasked');
select ok(not pg_temp.may_change('confirmed', 'cancelled', now() + '1 day'), 'nor when asked too late');
select throws_ok('update public.bookings set amount = 1 where hotel_id = -1', 23514, null,
  'an amount never changes');

select lives_ok(
  $$ select public.request_cancellation(pg_temp.caller(), pg_temp.new_booking('confirmed', '1 minute')) $$,
  'a booking can be cancelled a minute before its deadline');
select throws_ok(
  $$ select public.request_cancellation(pg_temp.caller(), pg_temp.new_booking('confirmed', '0')) $$,
  'RW409', 'Free cancellation has ended for this booking.', 'and not at the deadline itself');

create temp table leased as select pg_temp.new_booking('pending') as id;
create function pg_temp.save(token bigint) returns text language sql as $$
  select public.save_booking_step(id, token, '{"step": "reserve"}', false) ->> 'step' from leased
$$;

select is(public.lease_booking(id) -> 'lease_token', '1', 'a worker takes the lease') from leased;
select is(public.lease_booking(id), null, 'a second worker does not') from leased;
update public.bookings set lease_until = now() where id = (table leased);
select is(pg_temp.save(1), null, 'a worker whose lease has lapsed cannot write');
select is(public.lease_booking(id) -> 'lease_token', '2', 'another takes over') from leased;
select public.postpone_booking(id, 1) from leased;
select is(array[pg_temp.save(1), pg_temp.save(2)], array[null, 'reserve'], 'and only that one writes');

create function pg_temp.quote_for_yesterday() returns jsonb language sql as $$
  select public.save_quote(pg_temp.caller(), jsonb_build_object(
    'rateId', 'late', 'sourceId', 'tested', 'offer', '{}'::jsonb, 'lifetimeMs', 900000,
    'sellerRate', jsonb_build_object('hotelId', '-1',
      'stay', jsonb_build_object('checkIn', (now() at time zone 'Asia/Tokyo')::date - 1))))
$$;

select is(pg_temp.quote_for_yesterday(), null, 'no checkout begins after the hotel''s midnight');
insert into public.quotes (user_id, rate_id, hotel_id, source_id, offer, seller_rate, expires_at)
values (private.user_of(pg_temp.caller()), 'late', -1, 'tested', '{}', '{}', now() + '5 minutes');
select is((pg_temp.quote_for_yesterday() ->> 'expiresAt')::timestamptz, now() + '5 minutes',
  'one that began before it may finish while its first quote is live');

delete from public.bookings where hotel_id = -1;
select pg_temp.new_booking(status) from unnest(array['confirmed', 'cancelled']) status;
update public.bookings
set created_at = now() - interval '7 years' - case status when 'confirmed' then interval '1 day' else '-1 day' end
where hotel_id = -1;
prepare kept as select status from public.bookings where hotel_id = -1;

select public.purge_old_records();
select set_eq('kept', array['confirmed', 'cancelled'], 'an account keeps its old bookings');
delete from auth.users where id = (pg_temp.caller() ->> 'authUid')::uuid;
select public.purge_old_records();
select set_eq('kept', array['cancelled'], 'those of a deleted account go after seven years');

select * from finish();
rollback;
