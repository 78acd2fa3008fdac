-- Postgres lets everyone call a new function. The data API does not serve this schema, but its
-- functions should stay closed even if it is exposed by mistake.
revoke execute on all functions in schema private from public, anon, authenticated;
grant execute on all functions in schema private to service_role;
