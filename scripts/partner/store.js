/** Adds a row to `sources`, or changes the given columns of the one that has its id. */
export async function saveSource(client, row) {
  const columns = Object.keys(row);
  await client.query(
    `insert into sources (${columns}) values (${columns.map((_, index) => `$${index + 1}`)})
     on conflict (id) do update set ${columns.map((name) => `${name} = excluded.${name}`)}`,
    Object.values(row),
  );
}
