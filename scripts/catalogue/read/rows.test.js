import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { fileOf, readAs, readFileAs } from '../../../tests/support/catalogueFiles.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../../../tests/support/publicData.js';
import { CommandError } from '../../lib/command.js';

const HOTEL = { name: 'Hôtel Café', lat: 48.5, lon: -2.25 };
const { name, lat, lon } = HOTEL;
const CSV = `name,lat,lon\n${name},48.5,-2.25\n`;
const json = JSON.stringify;
const feature = (properties, geometry = { type: 'Point', coordinates: [lon, lat] }) => ({
  type: 'Feature',
  properties,
  geometry,
});
const OUTLINE = '-2.5 48, -2 48, -2 49, -2.5 49';
const geonamesLine = (id, title, code) =>
  [id, title, '', '', lat, lon, 'S', code, 'FR', ...Array(10).fill('')].join('\t');

const SAME_HOTEL = {
  'plain CSV': CSV,
  'a BOM, title rows, semicolons and decimal commas': `\ufeffsep=;\r\n[Draft] Hotels, 2027;;\r\n;;\r\nNOM;Latitude (WGS84);LONGITUDE\r\n${name};48,5;-2,25\r\n;;\r\n`,
  "a spreadsheet's Unicode text": Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le'),
  'pipes, longitude first and loose spaces': `Hotel Name | lng | lat\n ${name} | −2.25 | 48.5 `,
  'German columns and minutes': `Bezeichnung;Breitengrad;Längengrad\n${name};48°30'N;2° 15' 0" W`,
  'one column for both coordinates': `nombre,coordenadas\n${name},"48.5, -2.25"`,
  'WKT beside a national grid': `name,X,Y,WKT\n${name},652000,6862000,POINT (-2.25 48.5)`,
  'an unclosed outline in WKT': `name,the_geom\n${name},"POLYGON((${OUTLINE}))"`,
  'a JSON array': json([HOTEL]),
  "an API's envelope": json({
    links: [{ rel: 'self' }],
    data: { hotels: [{ name, location: { latitude: '48.5', longitude: '-2.25' }, rooms: [{}] }] },
  }),
  'GeoJSON with nested tags': json({ features: [feature({ tags: { name } })] }, null, 2),
  'a lone Feature': json(feature({ 'name:en': name })),
  'a GeoJSON sequence': `\x1e${json(feature({ name }))}\n`,
  "Overpass's centre of a way": json({ elements: [{ center: { lat, lon }, tags: { name } }] }),
  "Overpass's outline of a way": json({ elements: [{ geometry: [{ lat, lon }], tags: { name } }] }),
  'ArcGIS JSON': json({
    fields: [{ name: 'NAME' }],
    features: [{ attributes: { NAME: name }, geometry: { x: lon, y: lat } }],
  }),
  "a portal's grouped fields": json([{ basicData: { name }, geo_point_2d: { lon, lat } }]),
  "a title beside its location's name": json([
    { location: { name: 'Dinan', lat, lon }, title: name },
  ]),
  "SPARQL's results": json({
    head: { vars: ['label'] },
    results: {
      bindings: [{ label: { value: name }, geo_lat: { value: lat }, geo_long: { value: lon } }],
    },
  }),
  'HTML left in a name': CSV.replace(name, `<b>${name}</b>`),
  'a GeoNames dump': geonamesLine(1, name, 'HTL'),
};

const essentials = ({ records }) =>
  records.map((one) => ({ name: one.name, lat: one.lat, lon: one.lon }));
const faults = ({ rejections }) => rejections.map(({ row, reason }) => `${row}: ${reason}`);

for (const [format, content] of Object.entries(SAME_HOTEL)) {
  test(`reads ${format}`, async () => {
    const file = await readAs('hotels', content);
    assert.deepEqual([essentials(file), faults(file)], [[HOTEL], []]);
  });
}

test('reads a gzipped file', async () => {
  assert.deepEqual(essentials(await readFileAs('hotels', fileOf(gzipSync(CSV), 'csv.gz'))), [
    HOTEL,
  ]);
});

test('another encoding is refused until it is named', async () => {
  const bytes = Buffer.from(CSV, 'latin1');
  await assert.rejects(readAs('hotels', bytes), /not utf-8 text.*--encoding/);
  assert.deepEqual(essentials(await readAs('hotels', bytes, { encoding: 'windows-1252' })), [
    HOTEL,
  ]);
});

test('unknown columns are refused until options name them', async () => {
  const text = `Haus,Nord,Ost\n${name},48.5,-2.25`;
  await assert.rejects(readAs('hotels', text), /name, latitude, longitude.*--lat COLUMN.*"Nord"/);
  const columns = { name: 'haus', latitude: 'Nord', longitude: 'OST' };
  assert.deepEqual(essentials(await readAs('hotels', text, { columns })), [HOTEL]);
  await assert.rejects(readAs('hotels', CSV, { columns: { stars: 'class' } }), /no column "class"/);
});

test('JSON is refused for the columns that it lacks, as CSV is', async () => {
  await assert.rejects(
    readAs('hotels', json([feature({ haus: name })])),
    /known for: name\..*"properties.haus"/,
  );
  const columns = { stars: 'class' };
  await assert.rejects(readAs('hotels', json([HOTEL]), { columns }), /no column "class"/);
  await assert.rejects(readAs('hotels', json({ error: 'Busy' })), /no list of records/);
});

test('options tell apart columns that differ only in their brackets', async () => {
  const text = `name,Axis (X),Axis (Y)\n${name},-2.25,48.5`;
  const columns = { latitude: 'Axis (Y)', longitude: 'Axis (X)' };
  assert.deepEqual(essentials(await readAs('hotels', text, { columns })), [HOTEL]);
});

test('swapped coordinates stop the import until options say which is which', async () => {
  const table = (header, cells) => `name,${header}\n${`Inn,${cells}\n`.repeat(5)}`;
  const [vienna, tokyo, outback] = ['48.21,16.37', '35.68,139.77', '-25.03,128.3'];
  for (const text of [
    table('x,y', vienna),
    table('lon,lat', tokyo),
    table('coords', '"[2.35, 48.86]"'),
  ]) {
    await assert.rejects(readAs('hotels', text), /Row 6: .* look swapped.*--lon-lat/);
  }
  for (const [text, columns] of [
    [table('lat,lon', vienna)],
    [table('lat,lon', outback)],
    [table('x,y', vienna), { latitude: 'y', longitude: 'x' }],
  ]) {
    assert.equal((await readAs('hotels', text, { columns })).accepted, 5);
  }
});

test('a bad row is rejected under its number in the sheet, and the others are kept', async () => {
  const file = await readAs(
    'hotels',
    `Our hotels\n${CSV},1,1\n\nA,,\nB,0,0\nC,91,1\nD,north,1\nE,48,5,2,25`,
  );
  assert.deepEqual(essentials(file), [HOTEL]);
  assert.deepEqual(faults(file), [
    '4: no name',
    '6: no coordinates',
    '7: no coordinates',
    '8: coordinates are not WGS 84 degrees',
    '9: unreadable coordinates',
    '10: more cells than the header has (an unquoted ","?)',
  ]);
});

test('JSON Lines and dumps lose only their bad or unwanted lines', async () => {
  const lines = [HOTEL, { ...HOTEL, tourism: 'museum' }, { ...HOTEL, shop: 'bakery' }];
  const text = `${lines.map((line) => json(line)).join('\n')}\n{"name":`;
  assert.deepEqual(faults(await readAs('hotels', text)), [
    '2: not a hotel',
    '3: not a hotel',
    '4: not a JSON object',
  ]);
  const dump = `${geonamesLine(1, 'A "stream', 'STM')}\n${geonamesLine(2, name, 'HTL')}\n`;
  assert.deepEqual(essentials(await readAs('hotels', dump)), [HOTEL]);
});

test('a file that cannot be read whole is refused with the cause', async () => {
  await assert.rejects(readAs('hotels', ''), /It is empty/);
  await assert.rejects(readAs('hotels', json([HOTEL, HOTEL]).slice(0, -9)), /breaks off/);
  await assert.rejects(readAs('hotels', `${CSV}"Open,1,1\nB,2,2`), /Quote Not Closed/);
  await assert.rejects(readFileAs('hotels', 'hotels.xlsx'), /Save the sheet as CSV/);
  await assert.rejects(readFileAs('hotels', fileOf(CSV, 'zip')), /not a zip file/);
  await assert.rejects(readFileAs('hotels', fileOf(CSV, 'gz')), /incorrect header/);
  await assert.rejects(readFileAs('hotels', 'absent.csv'), /Cannot read absent.csv.*no such file/);
});

test('a damaged file gives sound records or a refusal, never a crash', () => {
  const texts = Object.values(SAME_HOTEL).filter((content) => typeof content === 'string');
  const junk = fc.constantFrom('', '"', ',', '\n', '\0', '[', '{}', 'null', '[null]', '1e999', ':');
  const property = fc.asyncProperty(
    fc.constantFrom(...texts),
    fc.nat(),
    fc.nat(8),
    junk,
    async (text, place, cut, added) => {
      const at = place % text.length;
      const damaged = text.slice(0, at) + added + text.slice(at + cut);
      const { records = [], error } = await readAs('hotels', damaged).catch((error) => ({ error }));
      assert.ok(!error || error instanceof CommandError, error);
      for (const hotel of records) {
        assert.match(hotel.name, /^[^\0]+$/);
        assert.ok(Math.abs(hotel.lat) <= 90 && Math.abs(hotel.lon) <= 180);
      }
    },
  );
  return fc.assert(property, { seed: 20270107, numRuns: 300 });
});

test('every public file gives its known count', NEEDS_PUBLIC_DATA, async () => {
  const barcelona = { latitude: 'geo_epgs_4326_x', longitude: 'geo_epgs_4326_y' };
  for (const [file, accepted, read, columns] of [
    ['hotels/paris-osm.geojson', 1128, 1140],
    ['hotels/los-angeles-osm.geojson', 265, 652],
    ['hotels/osm-8-countries.csv', 23_285, 23_286],
    ['hotels/vienna-osm.json', 545, 692],
    ['hotels/vienna-city.csv', 394, 394],
    ['hotels/geonames-SG.zip', 500, 1911],
    ['hotels/alltheplaces-hyatt.geojson', 1645, 1645],
    ['hotels/alltheplaces-marriott.geojson', 122, 123],
    ['hotels/barcelona-city.csv', 441, 441, barcelona],
    ['areas/paris-tourist-zones.geojson', 12, 12],
    ['areas/paris-arrondissements.geojson', 20, 20],
    ['areas/vienna.geojson', 23, 23],
    ['areas/milan.geojson', 88, 88],
    ['areas/london-boroughs.geojson', 33, 33],
    ['places/paris-attractions-osm.geojson', 206, 221],
  ]) {
    const counts = await readFileAs(file.split('/')[0], publicFile(file), { columns });
    assert.deepEqual([file, counts.accepted, counts.read], [file, accepted, read]);
  }
  for (const file of ['barcelona-city.csv', 'france-no-coordinates.csv']) {
    await assert.rejects(
      readFileAs('hotels', publicFile(`hotels/${file}`)),
      /No column is known for: latitude, longitude\./,
    );
  }
});
