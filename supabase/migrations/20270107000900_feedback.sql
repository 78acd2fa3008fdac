-- Messages to the team. Only the operator reads them.

create table public.feedback (
  id uuid primary key,
  user_id uuid references public.users on delete set null,
  category text not null check (category in ('bug', 'idea', 'question')),
  message text not null,
  reply_email text,
  created_at timestamptz not null default now()
);
create index on public.feedback (user_id) where user_id is not null;

alter table public.feedback enable row level security;
revoke all on public.feedback from anon, authenticated;

create function public.store_feedback(caller jsonb, note jsonb) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.feedback (id, user_id, category, message, reply_email)
  values ((note ->> 'id')::uuid, private.user_of(caller), note ->> 'category', note ->> 'message',
    note ->> 'replyEmail')
  on conflict (id) do nothing;

  -- A retry of a stored message costs nothing; a refusal undoes the insert.
  if found then
    perform private.spend_allowance('feedback', caller);
  end if;
end $$;

revoke execute on function public.store_feedback from public, anon, authenticated;
grant execute on function public.store_feedback to service_role;
