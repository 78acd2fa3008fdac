import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { EMPTY_INSTANCE } from '../../dev/runner/instances.js';
import { startSupabase } from '../../dev/runner/supabase.js';
import { fileOf } from '../support/catalogueFiles.js';
import { operatorCommand } from '../support/command.js';
import { servePartner, statedOffer } from '../support/partner.js';
import { runSearch } from '../support/search.js';
import { call, newClient } from '../support/stack.js';
import { stayIn } from '../support/stays.js';

const secrets = { SOURCE_KEY_ACME: 'the-key-from-acme' };

const HOTELS = `Name;Latitude;Longitude;Stars
Casa do Rio;41,1408;-8,6131;4
Pensão da Sé;41,1429;-8,6113;2
Hotel Sem Contrato;41,1496;-8,6109;3`;

// What the partner sells, in dollars a room and night, under ids of its own.
const STOCK = [
  { id: 'A-1', name: 'Casa do Rio', amount: 150_00 },
  { id: 'A-2', name: 'Pensão da Sé', amount: 60_00 },
];

function answerAsAcme({ body, headers }, response) {
  if (headers.authorization !== `Bearer ${secrets.SOURCE_KEY_ACME}`) response.statusCode = 401;
  const offers = STOCK.filter(({ id }) => body.hotelIds.includes(id)).map(({ id, amount }) =>
    statedOffer({ hotelId: id, amount, currency: 'USD', per: 'room_night', bookableInApp: false }),
  );
  return { offers };
}

test('the documented commands take an empty project to a priced search', async (t) => {
  const project = await startSupabase(EMPTY_INSTANCE, { secrets, reset: true });
  const settings = { ...secrets, SUPABASE_DB_URL: project.databaseUrl };
  async function operate(name, ...words) {
    const { status, stdout, stderr } = await operatorCommand(name, settings)(...words);
    assert.equal(status, 0, stdout + stderr);
  }

  await operate('catalogue', 'destinations');
  await operate('catalogue', 'hotels', fileOf(HOTELS));
  await operate('catalogue', 'rates', fileOf(`date,currency,rate\n${stayIn(-1).checkIn},USD,1.25`));

  const client = newClient(project.publishableKey, {}, project.apiUrl);
  const [porto] = (await call(client, 'geocode', { body: { q: 'porto portugal' } })).body.results;
  const request = { destinationIds: [porto.id], ...stayIn(30), currency: 'EUR' };
  await assert.rejects(runSearch(client, request), { code: 'no_sources' });

  const { url } = await servePartner(t, answerAsAcme);
  await operate('partner', 'add', 'acme', '--name=Acme', `--url=${url}`, '--own-hotel-ids');
  const exported = fileOf('', 'csv');
  await operate('catalogue', 'export', exported);
  const ours = parse(readFileSync(exported), { bom: true, columns: true });
  const matched = STOCK.map(
    ({ id, name }) => `${ours.find((hotel) => hotel.name === name).roomwren_id},${id}`,
  );
  const mapping = fileOf(['roomwren_id,partner_id', ...matched].join('\n'));
  await operate('catalogue', 'hotel-ids', mapping, '--source=acme');
  await operate('partner', 'check', 'acme');

  const { hotels, offers } = await runSearch(client, request);
  const totalAt = ({ id }) => offers.find(({ hotelId }) => hotelId === id)?.shown.total;
  assert.deepEqual(Object.fromEntries(hotels.map((hotel) => [hotel.name, totalAt(hotel)])), {
    'Casa do Rio': 240_00,
    'Pensão da Sé': 96_00,
    'Hotel Sem Contrato': undefined,
  });
});
