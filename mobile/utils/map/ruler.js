import { DEVICE } from '../../constants/device';
import { formatCount, KM_PER_MILE } from '../words';

const FEET_PER_MILE = 5280;
const WHOLE = [1, 2, 5, 10, 20, 50];

const lengths = (counts, unit, kmEach) => counts.map((count) => ({ count, unit, kmEach }));
const METRIC = [...lengths([20, 50, 100, 200], 'm', 0.001), ...lengths([0.5, ...WHOLE], 'km', 1)];
const IMPERIAL = [
  ...lengths([50, 100, 200, 500], 'ft', KM_PER_MILE / FEET_PER_MILE),
  ...lengths([0.25, 0.5, ...WHOLE], 'mi', KM_PER_MILE),
];
const SHORTEST_PX = 56;

/** Distance rings stand at these multiples of the ruler. */
export const RINGS = [1, 2, 3, 4];

/**
 * The round length that a map's scale bar, grid and rings count in, at `scale` pixels a kilometre.
 * @returns {{ px: number, label: (times: number) => string }}
 */
export function rulerAt(scale, region = DEVICE) {
  const { count, unit, kmEach } = (region.usesMiles ? IMPERIAL : METRIC).find(
    (length) => length.count * length.kmEach * scale >= SHORTEST_PX,
  );
  return { px: count * kmEach * scale, label: (times) => `${formatCount(count * times)} ${unit}` };
}
