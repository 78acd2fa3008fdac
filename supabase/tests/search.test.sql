begin;
select plan(6);

delete from public.rates where true;
-- 1,000 successes that took 10 ms to 10 s, 150 bad replies, and 100 workers that never came back.
insert into public.rates (question, source_id, asked_at, deadline, purge_at, outcome, took_ms)
select '', 'measured', now() - interval '20 minutes', now() - interval '19 minutes', now() - interval '5 minutes',
  case when call <= 1000 then 'ok' when call <= 1150 then 'malformed' end,
  case when call <= 1150 then 10 * call end
from generate_series(1, 1250) call;

select public.store_answers((
  select jsonb_object_agg(id, '{"outcome": "ok", "tookMs": 1}'::jsonb) from public.rates where outcome is null));
select is((select count(*) from public.rates where outcome is null), 100::bigint,
  'an answer that comes after its deadline is dropped');

prepare health as
select calls, failures, failure_rate, p50_ms, p95_ms, commonest_failure
from private.source_health where source_id = 'measured';
prepare expected as values (1250, 250, 0.2::double precision, 5000, 9500, 'malformed');

select results_eq('health', 'expected', 'the operator sees latency and failures, silent workers included');

select public.purge_searches();
select is((select count(*) from public.rates), 750::bigint, 'one purge clears one batch');

select public.purge_searches() from generate_series(1, 2);
select is_empty('select from public.rates', 'later purges clear the rest');
select results_eq('health', 'expected', 'health outlives the purged answers');

update private.source_tallies set hour = hour - interval '26 hours' where source_id = 'measured';
select public.purge_searches();
select is_empty($$select from private.source_tallies where source_id = 'measured'$$, 'tallies are kept for a day');

select * from finish();
rollback;
