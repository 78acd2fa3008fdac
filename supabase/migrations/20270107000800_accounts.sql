-- Travellers who have signed in, and their preferences. A guest's live only on the device.

create table public.users (
  id uuid primary key default gen_random_uuid(),
  auth_uid uuid not null unique references auth.users on delete cascade,
  email text,
  currency text check (currency ~ '^[A-Z]{3}$'),
  created_at timestamptz not null default now()
);

create table public.preference_profiles (
  user_id uuid primary key references public.users on delete cascade,
  purpose text check (purpose in ('business', 'leisure', 'both')),
  -- For one room and night, in minor units of the user's currency.
  budget_min bigint check (budget_min >= 0),
  budget_max bigint check (budget_max >= greatest(budget_min, 1)),
  amenities text[] not null check (octet_length(amenities::text) <= 200),
  loyalty_program_ids text[] not null check (octet_length(loyalty_program_ids::text) <= 4000),
  member_numbers jsonb not null
    check (jsonb_typeof(member_numbers) = 'object' and octet_length(member_numbers::text) <= 8000),
  updated_at timestamptz
);

create function private.mirror_auth_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (auth_uid, email) values (new.id, new.email)
  on conflict (auth_uid) do update set email = excluded.email;
  return new;
end $$;

create trigger mirror_to_public after insert or update of email on auth.users
for each row execute function private.mirror_auth_user();

-- Null for a guest, and for the token of a deleted account.
create function public.current_user_id() returns uuid
language sql stable set search_path = '' as $$
  select id from public.users where auth_uid = (select auth.uid())
$$;

-- The user behind a caller that an Edge Function has verified; null for a guest.
create function private.user_of(caller jsonb) returns uuid
language sql stable set search_path = '' as $$
  select id from public.users where auth_uid = (caller ->> 'authUid')::uuid
$$;

alter table public.users enable row level security;
alter table public.preference_profiles enable row level security;
revoke all on public.users, public.preference_profiles from anon, authenticated;
grant select on public.users, public.preference_profiles to authenticated;
create policy "Users read themselves" on public.users
  for select to authenticated using (auth_uid = (select auth.uid()));
create policy "Users read their own profile" on public.preference_profiles
  for select to authenticated using (user_id = (select public.current_user_id()));

-- The caller's profile in the app's shape, or null before the first save.
create function public.my_profile() returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'purpose', purpose, 'budgetMin', budget_min, 'budgetMax', budget_max, 'currency', currency,
    'amenities', amenities, 'loyaltyProgramIds', loyalty_program_ids,
    'memberNumbers', member_numbers, 'updatedAt', updated_at)
  from public.preference_profiles join public.users on users.id = user_id
  where auth_uid = (select auth.uid())
$$;

-- Saves the caller's profile unless another device saved a newer one, and returns the one kept.
create function public.save_profile(profile jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  owner uuid := public.current_user_id();
begin
  if owner is null then
    perform private.refuse(401, 'sign_in_required', 'Sign in to continue.');
  end if;

  insert into public.preference_profiles as kept values (
    owner, profile ->> 'purpose', (profile ->> 'budgetMin')::bigint, (profile ->> 'budgetMax')::bigint,
    array(select jsonb_array_elements_text(profile -> 'amenities')),
    array(select jsonb_array_elements_text(profile -> 'loyaltyProgramIds')),
    profile -> 'memberNumbers', (profile ->> 'updatedAt')::timestamptz)
  on conflict (user_id) do update set
    purpose = excluded.purpose, budget_min = excluded.budget_min, budget_max = excluded.budget_max,
    amenities = excluded.amenities, loyalty_program_ids = excluded.loyalty_program_ids,
    member_numbers = excluded.member_numbers, updated_at = excluded.updated_at
  where kept.updated_at is null or kept.updated_at <= excluded.updated_at;

  if found then
    update public.users set currency = profile ->> 'currency' where id = owner;
  end if;
  return public.my_profile();
end $$;

revoke execute on function public.current_user_id, public.my_profile, public.save_profile
  from public, anon;
grant execute on function public.current_user_id, public.my_profile, public.save_profile
  to authenticated;
