-- How often one caller may do each thing. The rows of rate_limits are the operator's settings.

create table public.rate_limits (
  action text primary key,
  label text not null,
  per_caller integer not null check (per_caller > 0),
  -- Looser, because a hotel's or a carrier's network puts many travellers behind one address.
  per_address integer not null check (per_address > 0),
  period text not null check (period in ('minute', 'hour'))
);

insert into public.rate_limits (action, label, per_caller, per_address, period) values
  ('list_search', 'searches', 60, 600, 'minute'),
  ('hotel_search', 'hotel pages', 120, 1200, 'minute'),
  ('recheck', 'price checks', 60, 600, 'minute'),
  ('handoff', 'visits to sellers', 60, 600, 'minute'),
  ('feedback', 'messages', 10, 100, 'hour'),
  ('booking', 'booking attempts', 20, 200, 'hour');

-- Unlogged: losing the counts in a crash only gives callers a fresh allowance.
create unlogged table private.rate_counts (
  action text not null,
  who_digest bytea not null,
  used integer not null,
  resets_at timestamptz not null,
  primary key (action, who_digest)
);
create index on private.rate_counts (resets_at);

alter table public.rate_limits enable row level security;
alter table private.rate_counts enable row level security;
revoke all on public.rate_limits from anon, authenticated;

create function private.count_use(rule public.rate_limits, who text, ceiling integer) returns void
language plpgsql set search_path = '' as $$
declare
  now_used integer;
begin
  insert into private.rate_counts as counts (action, who_digest, used, resets_at)
  values (rule.action, sha256(convert_to(who, 'UTF8')), 1, now() + ('1 ' || rule.period)::interval)
  on conflict (action, who_digest) do update set
    used = case when counts.resets_at <= now() then 1 else counts.used + 1 end,
    resets_at = case when counts.resets_at <= now() then excluded.resets_at else counts.resets_at end
  returning used into now_used;

  if now_used > ceiling then
    perform private.refuse(429, 'rate_limited', format(
      'The limit is %s %s per %s. Please try again later.', ceiling, rule.label, rule.period));
  end if;
end $$;

-- Counts one use by `caller` ({ id, address }), and refuses it when past the limit.
create function private.spend_allowance(action_name text, caller jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  rule public.rate_limits;
begin
  select * into strict rule from public.rate_limits where action = action_name;
  perform private.count_use(rule, caller ->> 'id', rule.per_caller);
  if caller ->> 'address' is not null then
    perform private.count_use(rule, 'address:' || (caller ->> 'address'), rule.per_address);
  end if;

  -- A call adds at most two rows and clears up to four, so the table never outgrows its load.
  delete from private.rate_counts where ctid = any (array(
    select ctid from private.rate_counts where resets_at <= now() limit 4 for update skip locked));
end $$;
