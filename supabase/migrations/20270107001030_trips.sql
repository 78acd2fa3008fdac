-- Hand-offs (visits to a seller's own site), and all that the Trips tab reads.

create table public.handoffs (
  -- Made on the device, so that a retry stores once. Only that device knows it.
  id uuid primary key,
  user_id uuid references public.users on delete set null,
  rate_id text not null,
  source text not null,
  hotel jsonb not null,
  seller jsonb not null,
  stay jsonb not null,
  offer jsonb not null,
  opened_at timestamptz not null default now()
);
create index on public.handoffs (user_id, opened_at);

alter table public.handoffs enable row level security;
revoke all on public.handoffs from anon, authenticated;
grant select on public.handoffs to authenticated;
create policy "Users read their own hand-offs" on public.handoffs
  for select to authenticated using (user_id = (select public.current_user_id()));

create function public.store_handoff(caller jsonb, handoff jsonb) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.handoffs (id, user_id, rate_id, source, hotel, seller, stay, offer)
  values ((handoff ->> 'id')::uuid, private.user_of(caller), handoff ->> 'rateId',
    handoff ->> 'sourceId', private.hotel_copy((handoff ->> 'hotelId')::integer),
    private.seller_copy(handoff ->> 'sourceId'), handoff -> 'stay', handoff -> 'offer')
  on conflict (id) do nothing;

  if found then
    perform private.spend_allowance('handoff', caller);
  end if;
end $$;

-- Gives the caller the hand-offs that their device made as a guest.
create function public.claim_handoffs(ids uuid[]) returns void
language sql security definer set search_path = '' as $$
  update public.handoffs set user_id = public.current_user_id()
  where id = any (ids[:100]) and user_id is null
$$;

-- The caller's latest stays and hand-offs.
create function public.my_trips() returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'bookings', array(
      select to_jsonb(details) from public.booking_details details
      where "isTrip" and (status <> 'failed' or "createdAt" > now() - interval '7 days')
      order by stay ->> 'checkOut' desc, "createdAt" desc limit 200),
    'handoffs', array(
      select jsonb_build_object('id', id, 'hotel', hotel, 'seller', seller, 'stay', stay,
        'offer', offer, 'openedAt', opened_at)
      from public.handoffs order by opened_at desc limit 30))
$$;

revoke execute on function public.store_handoff, public.claim_handoffs, public.my_trips
  from public, anon, authenticated;
grant execute on function public.store_handoff to service_role;
grant execute on function public.claim_handoffs, public.my_trips to authenticated;
