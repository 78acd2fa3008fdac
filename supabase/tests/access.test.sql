-- What the app's two roles can reach, listed whole, so that nothing is opened by accident.
begin;
select plan(6);

create temporary view our_tables as
select oid, relname::text as name, relrowsecurity from pg_class
where relkind in ('r', 'p') and relnamespace in ('public'::regnamespace, 'private'::regnamespace);

create temporary view our_functions as
select oid, proname::text as name, prosecdef, proconfig, pronamespace from pg_proc
where pronamespace in ('public'::regnamespace, 'private'::regnamespace);

select is_empty('select name from our_tables where not relrowsecurity', 'every table has row-level security');

select is_empty($$
  select name, role from our_tables, unnest(array['anon', 'authenticated']) role
  where has_table_privilege(role, oid, 'delete, truncate')
    or has_any_column_privilege(role, oid, 'insert, update')
$$, 'the app writes to no table directly');

select set_eq(
  $$ select name from our_tables where has_any_column_privilege('anon', oid, 'select') $$,
  array['chains', 'destinations', 'exchange_rates', 'hotels', 'loyalty_programs', 'room_tips'],
  'a guest reads only the catalogue');

select set_eq($$
  select name from our_functions
  where prosecdef and pronamespace = 'public'::regnamespace
    and has_function_privilege('authenticated', oid, 'execute')
$$, array['city_areas', 'claim_handoffs', 'delete_my_account', 'map_features', 'save_profile'],
  'the app can call only these functions with their owner''s rights');

select is_empty($$
  select name, role from our_functions, unnest(array['anon', 'authenticated']) role
  where pronamespace = 'private'::regnamespace and has_function_privilege(role, oid, 'execute')
$$, 'the app can call nothing in the private schema');

select is_empty($$
  select name from our_functions
  where prosecdef and not coalesce(proconfig, '{}') @> array['search_path=""']
$$, 'no such function trusts its caller''s search path');

select * from finish();
rollback;
