import { iconFor } from '../destinations';
import { MARK_SIZE, overlap, textWidth } from './layout';
import { RINGS, rulerAt } from './ruler';

export const WIDEST_LABEL = 170;

const LINE = 18;
const ICON_ROOM = 16;
const MOST_LANDMARKS = 10;
const RING_BEARINGS = [180, 0, 135, 225, 45, 315].map((degrees) => (degrees * Math.PI) / 180);

/** An area's name, as the props of a Label. A tick marks a chosen one. */
export const areaLook = ({ name, chosen }) =>
  chosen ? { text: name, tone: 'good', icon: 'checkmark-circle' } : { text: name, tone: 'text' };

// Each gives the offsets from its subject at which a label of this width may stand, best first.
function besideMark(width) {
  const [across, down] = [width, LINE].map((length) => (MARK_SIZE + length + 1) / 2);
  return [{ dy: down }, { dy: -down }, { dx: across }, { dx: -across }];
}
const withinArea = (width) =>
  [0, -0.5, 0.5, -1, 1, -1.6, 1.6, -2.2, 2.2].flatMap((lines) =>
    [0, -width / 3, width / 3].map((dx) => ({ dx, dy: lines * LINE })),
  );
const iconOnPlace = (width) => [
  { dx: (width - ICON_ROOM) / 2 },
  { dx: (ICON_ROOM - width) / 2, flipped: true },
];
const alongRing = (radius) => () =>
  RING_BEARINGS.map((angle) => ({ dx: radius * Math.sin(angle), dy: -radius * Math.cos(angle) }));

/**
 * The names on a drawn map, most important first. Each takes its first spot that lies wholly in the
 * window and clear of `obstacles` and of earlier names; one with no such spot is left out.
 * @param {object} content MapCanvas's `marks`, `areas`, `places` and `centre`.
 * @param {(point: object) => { x: number, y: number }} at A point's pixel.
 * @param {import('./layout').Box[]} obstacles
 * @returns {(import('./layout').Box & { key: string, look: object, subject: object })[]}
 */
export function placeLabels({ marks, areas, places, centre }, at, obstacles, view) {
  const taken = [...obstacles];
  const isInView = ({ x, y, width = 0, height = 0 }) =>
    Math.abs(2 * x - view.width) <= view.width - width &&
    Math.abs(2 * y - view.height) <= view.height - height;

  function add(key, subject, look, offsetsFor) {
    const width = Math.min(WIDEST_LABEL, textWidth(look.text) + (look.icon ? ICON_ROOM : 2));
    const { x, y } = at(subject);
    for (const { dx = 0, dy = 0, flipped } of offsetsFor(width)) {
      const box = { x: x + dx, y: y + dy, width, height: LINE };
      if (isInView(box) && !taken.some((other) => overlap(box, other))) {
        taken.push({ ...box, key, subject, look: { ...look, flipped } });
        return;
      }
    }
  }

  for (const mark of marks) add(mark.icon, mark, { text: mark.name, tone: mark.tone }, besideMark);
  for (const area of areas) add(area.id, area, areaLook(area), withinArea);
  for (const place of places.filter((one) => isInView(at(one))).slice(0, MOST_LANDMARKS)) {
    const look = { text: place.name, icon: iconFor(place.kind), tone: 'link', quiet: true };
    add(place.id, place, look, iconOnPlace);
  }
  const ruler = rulerAt(view.scale);
  for (const ring of centre ? RINGS : []) {
    const look = { text: ruler.label(ring), tone: 'placeholder', quiet: true };
    add(`ring ${ring}`, centre, look, alongRing(ring * ruler.px));
  }
  return taken.slice(obstacles.length);
}
