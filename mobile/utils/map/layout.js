import Supercluster from 'supercluster';
import { fromScreen, toScreen } from './camera';
import { tagOf } from './pins';
import { KM_PER_DEGREE, toPlane } from './plane';

/** @typedef {{ x: number, y: number, width: number, height: number }} Box By its centre, in pixels. */

const TILE_PX = 512;
const CLUSTER_PX = 74;
const DEEPEST_ZOOM = 19;
// Tags just outside the window still take part, so that those inside do not regroup during a pan.
const OVERSCAN_PX = 160;
const NUDGES_PX = [0, -10, 10, -20, 20];

/** The width and height of a mark, such as the destination's. */
export const MARK_SIZE = 38;

/** About how wide a line is at the maps' fixed text size. Han and the like are twice as wide. */
export const textWidth = (text) => 7 * text.replace(/[\u2e80-\uffff]/g, '..').length;

export const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const windowOf = ({ width, height }) => ({ x: width / 2, y: height / 2, width, height });

// Supercluster wants degrees. Laid on the equator, the plane keeps its shape in that projection.
const toDegrees = ({ x, y }) => [x / KM_PER_DEGREE, -y / KM_PER_DEGREE];
const fromDegrees = ([lon, lat]) => ({ x: lon * KM_PER_DEGREE, y: -lat * KM_PER_DEGREE });

/** Indexes pins for {@link placeTags}. */
export const indexPins = (origin, pins) =>
  new Supercluster({ radius: CLUSTER_PX, extent: TILE_PX, maxZoom: DEEPEST_ZOOM }).load(
    pins.map((pin, order) => ({
      properties: { pin, order },
      geometry: { coordinates: toDegrees(toPlane(origin, pin)) },
    })),
  );

const byOrder = (a, b) => a.members[0].order - b.members[0].order;

/** A little more than the size at which PriceTag draws a tag. */
function roomFor({ price, count, score, matching }) {
  const priceWidth = 1.25 * textWidth(price);
  if (count === 1) return { width: priceWidth + (score === undefined ? 26 : 68), height: 36 };
  const countsWidth = textWidth(`${count}${matching || ''}`) + (matching ? 76 : 60);
  return { width: Math.max(countsWidth, priceWidth + 52), height: 48 };
}

function tagAt({ x, y }, members, marks) {
  const pins = members.sort((a, b) => a.order - b.order).map(({ pin }) => pin);
  const tag = tagOf(pins);
  const box = { x, y, ...roomFor(tag) };
  const covered = marks.find((mark) => overlap(box, mark));
  if (covered) box.y = covered.y - (covered.height + box.height + 1) / 2;
  return { ...box, members, pins, tag };
}

/**
 * The price tags to draw, none over another or over a mark. Clusters are round and tags are wide,
 * so those that touch are nudged apart or else joined. They come in their pins' order, which keeps
 * the keyboard's focus in place.
 * @param {Box[]} marks
 * @returns {(Box & { pins: import('./pins').Pin[], tag: ReturnType<typeof tagOf> })[]}
 */
export function placeTags(index, marks, view) {
  const corner = (x, y) => toDegrees(fromScreen(view, { x, y }));
  const bounds = [
    ...corner(-OVERSCAN_PX, view.height + OVERSCAN_PX),
    ...corner(view.width + OVERSCAN_PX, -OVERSCAN_PX),
  ];
  const zoom = Math.round(Math.log2((view.scale * 360 * KM_PER_DEGREE) / TILE_PX));

  const placed = [];
  function place(tag) {
    const isFree = (box) => ![...marks, ...placed].some((other) => overlap(box, other));
    const free = NUDGES_PX.map((by) => ({ ...tag, y: tag.y + by })).find(isFree);
    if (free) return placed.push(free);
    const under = placed.findIndex((other) => overlap(tag, other));
    const [other] = placed.splice(under, 1);
    return place(tagAt(other, [...other.members, ...tag.members], marks));
  }

  index
    .getClusters(bounds, zoom)
    .map((found) => {
      const leaves = found.properties.cluster ? index.getLeaves(found.id, Infinity) : [found];
      const members = leaves.map(({ properties }) => properties);
      return tagAt(toScreen(view, fromDegrees(found.geometry.coordinates)), members, marks);
    })
    .sort((a, b) => b.pins.length - a.pins.length || byOrder(a, b))
    .forEach((tag) => place(tag));
  return placed.filter((tag) => overlap(tag, windowOf(view))).sort(byOrder);
}
