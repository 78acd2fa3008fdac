// What has been loaded is noted in the database itself, so that a reset forgets it too. The note
// has a schema of its own, which no migration or product code knows about.

/** @returns {Promise<{ picturesUrl: string, parts: string[] }>} The parts named are complete. */
export async function readState(client, picturesUrl) {
  await client.query('create schema if not exists sample');
  await client.query(
    `create table if not exists sample.state as
    select $1::text as pictures_url, '{}'::text[] as parts`,
    [picturesUrl],
  );
  const { rows } = await client.query(
    'select pictures_url as "picturesUrl", parts from sample.state',
  );
  return rows[0];
}

export const markLoaded = (client, part) =>
  client.query('update sample.state set parts = array_append(parts, $1)', [part]);

/** Points the sample's stored photos at another address. Other photos stay as they are. */
export const movePictures = (client, from, to) =>
  client.query(
    `with noted as (update sample.state set pictures_url = $2)
    update public.hotels
    set photo_urls = array(select replace(url, $1, $2) from unnest(photo_urls) url)
    where starts_with(photo_urls[1], $1)`,
    [from, to],
  );
