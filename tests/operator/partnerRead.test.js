import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { toMinor } from '@roomwren/rules/money';
import { operatorCommand } from '../support/command.js';
import { availability, oneOffer } from '../support/openTravel.js';
import { statedOffer } from '../support/partner.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../support/publicData.js';

const folder = mkdtempSync(join(tmpdir(), 'roomwren-'));
after(() => rmSync(folder, { recursive: true }));
const partner = operatorCommand('partner', { INIT_CWD: folder });
const read = async (...words) => JSON.parse((await partner('read', ...words, '--json')).stdout);
const essentials = ({ hotelCode, room, total, currency }) => [hotelCode, room, total, currency];

test("real systems' replies give the expected offers", NEEDS_PUBLIC_DATA, async () => {
  const expected = JSON.parse(readFileSync(publicFile('opentravel/expected.json'), 'utf8'));
  for (const [name, listings] of Object.entries(expected)) {
    const { offers, skipped } = await read(publicFile(`opentravel/${name}`));
    const shown = listings.filter((listing) => !listing.skipped);
    assert.deepEqual(
      offers.map(essentials),
      shown.map((offer) => essentials({ ...offer, total: toMinor(offer.total, offer.currency) })),
    );
    assert.equal(skipped.length, listings.length - shown.length);
    for (const { reason } of skipped) assert.match(reason, /Resort fee/);
  }
});

test("a real system's error is reported as one", NEEDS_PUBLIC_DATA, async () => {
  const { status, stdout, stderr } = await partner(
    'read',
    publicFile('opentravel/erevmax-error.xml'),
    '--json',
  );
  assert.deepEqual([status, JSON.parse(stdout).offers], [1, []]);
  assert.match(stderr, /Wrong Access Information/);
});

test('a saved reply is read in the encoding that it has', async () => {
  const xml = oneOffer().replace('Double', 'Supérieure');
  writeFileSync(join(folder, 'wide.xml'), `\ufeff${xml}`, 'utf16le');
  writeFileSync(
    join(folder, 'old.xml'),
    `<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`,
    'latin1',
  );
  for (const { offers } of await Promise.all([read('wide.xml'), read('old.xml')])) {
    assert.deepEqual(offers.map(essentials), [['H1', 'Supérieure', 30000, 'EUR']]);
  }
});

test("a reply with no offers says why, in the source's words", async () => {
  const warning = '<Warnings><Warning Code="322" ShortText="Closed for winter"/></Warnings>';
  writeFileSync(join(folder, 'empty.xml'), availability('', warning));
  assert.equal(
    (await read('empty.xml')).reason,
    'The reply has no RoomStay: 322 Closed for winter',
  );
});

test('a saved JSON reply is totalled for the given stay, with a reason for each skip', async () => {
  const offers = [statedOffer({ per: 'room_night' }), statedOffer({ amount: null })];
  writeFileSync(join(folder, 'reply.json'), JSON.stringify({ offers }));
  const { stdout } = await partner('read', 'reply.json', '--nights', '3', '--rooms', '2');
  assert.match(stdout, /Double Room +1200\.00 EUR[^]*total is unknown[^]*1 read, 1 skipped/);
});
