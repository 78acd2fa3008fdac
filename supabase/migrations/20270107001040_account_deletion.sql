-- Deleting an account, and how long what remains is kept.

-- A trigger, so that an account which the operator deletes is forgotten in the same way.
-- Bookings keep their steps and payment, and so go on to settle with nobody's name on them.
create function private.forget_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.bookings set user_id = null, guest_first_name = null, guest_last_name = null,
    guest_email = null, guest_phone = null, special_request = null, membership = null
  where user_id = old.id;
  -- The address also finds what they sent before they signed in.
  update public.feedback set reply_email = null
  where user_id = old.id or (user_id is null and lower(reply_email) = lower(old.email));
  return old;
end $$;

create trigger forget before delete on public.users
for each row execute function private.forget_user();

create function public.delete_my_account() returns void
language sql security definer set search_path = '' as $$
  -- Auth's own log names the user by e-mail, and no foreign key clears it.
  delete from auth.audit_log_entries where payload ->> 'actor_id' = (select auth.uid())::text;
  delete from auth.users where id = (select auth.uid());
$$;

-- Called by `settle`. Each call deletes a bounded batch.
create function public.purge_old_records() returns void
language sql security definer set search_path = '' as $$
  delete from public.quotes where id in (
    select id from public.quotes where expires_at < now() limit 5000);
  delete from public.bookings where id in (
    select id from public.bookings
    where user_id is null and created_at < now() - interval '7 years' limit 1000);
  delete from public.handoffs where id in (
    select id from public.handoffs
    where user_id is null and opened_at < now() - interval '7 years' limit 1000);
$$;

revoke execute on function private.forget_user, public.delete_my_account, public.purge_old_records
  from public, anon, authenticated;
grant execute on function public.delete_my_account to authenticated;
grant execute on function public.purge_old_records to service_role;
