import { distanceKm } from '@roomwren/rules/geo';
import * as fc from 'fast-check';
import { forAll } from '../../../tests/support/property';
import { cameraOn, fromScreen, moved, SCALES, toScreen } from './camera';
import { placeLabels } from './labels';
import { indexPins, overlap, placeTags } from './layout';
import { frameToPart, updatePins } from './pins';
import { frameOf, fromPlane, toPlane } from './plane';
import { rulerAt } from './ruler';

const SIZE = { width: 390, height: 640 };
const MARK = { x: 195, y: 320, width: 38, height: 38 };

const origins = fc.constantFrom(
  { lat: 48.85, lon: 2.35 },
  { lat: -16.8, lon: 179.999 },
  { lat: 69.65, lon: 18.96 },
);
const km = fc.integer({ min: -3000, max: 3000 }).map((metres) => metres / 1000);
const spots = fc.array(fc.record({ x: km, y: km, euros: fc.integer({ min: 20, max: 90_000 }) }), {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});
const scales = fc.integer({ min: SCALES.least, max: SCALES.most });

const rowsAt = (origin, list) =>
  list.map((spot, index) => ({
    hotel: { id: String(index), name: `Hotel ${index}`, ...fromPlane(origin, spot) },
    offer: { shown: { total: spot.euros * 100, currency: 'EUR' } },
  }));
const anyOverlap = (boxes) =>
  boxes.some((box, index) => boxes.slice(0, index).some((other) => overlap(box, other)));

test('the plane keeps distances, also in the far north and across the date line', () => {
  forAll(origins, km, km, (origin, x, y) => {
    const point = fromPlane(origin, { x, y });
    expect(distanceKm(origin, point)).toBeCloseTo(Math.hypot(x, y), 2);
    expect(toPlane(origin, point).x).toBeCloseTo(x, 6);
  });
});

test('every hotel is under one tag, which shows its lowest price, and nothing piles up', () => {
  forAll(origins, spots, (origin, list) => {
    const pins = updatePins([], rowsAt(origin, list));
    const view = { ...cameraOn(origin, frameOf(pins, 1), SIZE), ...SIZE };
    const tags = placeTags(indexPins(origin, pins), [MARK], view);
    const at = (point) => toScreen(view, toPlane(origin, point));
    const named = { marks: [], areas: pins.slice(0, 9), places: pins.slice(9), centre: origin };

    const ids = (some) => some.map(({ id }) => id).sort();
    expect(ids(tags.flatMap((tag) => tag.pins))).toEqual(ids(pins));
    for (const { tag, pins: held } of tags) {
      const lowest = Math.min(...held.map(({ id }) => list[id].euros));
      expect(tag.price.replace(/\D/g, '')).toBe(String(lowest));
    }
    const boxes = [MARK, ...tags];
    expect(anyOverlap([...boxes, ...placeLabels(named, at, boxes, view)])).toBe(false);
  });
});

test('fully zoomed in, every tag opens its hotels instead of asking for more zoom', () => {
  forAll(origins, spots, (origin, list) => {
    const crowded = list.map((spot) => ({ ...spot, x: spot.x / 50, y: spot.y / 50 }));
    const index = indexPins(origin, updatePins([], rowsAt(origin, crowded)));
    const tags = placeTags(index, [], { x: 0, y: 0, scale: SCALES.most, ...SIZE });
    expect(tags.filter(({ pins }) => frameToPart(pins))).toEqual([]);
  });
});

test('a zoom keeps the spot under the pointer, also where it meets a limit', () => {
  const factors = fc.double({ min: 0.1, max: 10, noNaN: true });
  forAll(scales, factors, fc.nat(SIZE.width), fc.nat(SIZE.height), (scale, factor, x, y) => {
    const view = { x: 1, y: -2, scale, ...SIZE };
    const camera = moved(view, { factor, dx: x * (1 - factor), dy: y * (1 - factor) });
    const after = toScreen({ ...camera, ...SIZE }, fromScreen(view, { x, y }));
    expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(0.001);
  });
});

test('the scale bar is a round length of a handy size, in kilometres or miles', () => {
  forAll(scales, fc.boolean(), (scale, usesMiles) => {
    const { px } = rulerAt(scale, { usesMiles });
    return px >= 56 && px <= 150;
  });
  expect(rulerAt(80, { usesMiles: false }).label(2)).toBe('2 km');
  expect(rulerAt(80, { usesMiles: true }).label(1)).toBe('0.5 mi');
});
