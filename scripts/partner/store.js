import { CommandError } from '../lib/command.js';

/** Adds a row to `sources`, or changes the given columns of the one that has its id. */
export async function saveSource(client, row) {
  const columns = Object.keys(row);
  await client.query(
    `insert into sources (${columns}) values (${columns.map((_, index) => `$${index + 1}`)})
     on conflict (id) do update set ${columns.map((name) => `${name} = excluded.${name}`)}`,
    Object.values(row),
  );
}

export const findSource = async (client, id) =>
  (await client.query('select * from sources where id = $1', [id])).rows[0];

export async function requireSource(client, id) {
  const source = await findSource(client, id);
  if (!source) throw new CommandError(`No source is called "${id}". See \`partner list\`.`);
  return source;
}

/** Every source, with how it has fared in the last 24 hours. */
export async function listSources(client) {
  const { rows } = await client.query(
    `select id, name, url, protocol, enabled, books, coalesce(calls, 0)::int calls,
       failure_rate::float "failureRate", p50_ms::int "p50Ms", p95_ms::int "p95Ms",
       commonest_failure "commonestFailure", chain_codes "chainCodes",
       case when own_hotel_ids then (select count(*)::int from source_hotels m where m.source_id = id)
       end "mappedHotels"
     from sources left join private.source_health on source_id = id order by id`,
  );
  return rows;
}

/** A few of the hotels that a source would be asked about, by the ids that it knows. */
export async function someHotelIds(client, source) {
  const { rows } = await client.query(
    `select coalesce(partner_hotel_id, id::text) id
     from hotels left join source_hotels on $2 and hotel_id = id and source_id = $1
     where (not $2 or hotel_id is not null) and ($3::text[] is null or chain_code = any($3))
     order by hotels.id limit 20`,
    [source.id, source.own_hotel_ids, source.chain_codes],
  );
  return rows.map(({ id }) => id);
}
