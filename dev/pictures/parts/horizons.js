// What lies in the distance. Each spans the picture and stands on y = 0.
import { LAMP, LEAF, LINEN, mix, tint, veil } from '../colours.js';
import { at, downward, line, path, rect, times } from '../svg.js';
import { WIDTH } from './sky.js';

/** Buildings shoulder to shoulder; `top` draws what crowns one of a given width. */
function blocks({ hour, random }, colour, [lowest, highest], top) {
  const pane = hour.lamps > 0.5 ? veil(LAMP, 0.7) : veil(LINEN, 0.35);
  const drawn = [];
  for (let x = -8, width; x < WIDTH; x += width) {
    width = random.integer(3, 5) * 7;
    const height = random.between(lowest, highest);
    const panes = times(Math.floor(height / 9), (floor) =>
      times(
        width / 7 - 1,
        (bay) => random.chance(0.35) && rect(bay * 7 + 5.8, floor * 9 + 5, 2.4, 3.4, pane),
      ),
    );
    drawn.push(
      at(x, -height, [path(`${top(width)}M0 0h${width + 0.5}V${height + 1}H0z`, colour), panes]),
    );
  }
  return drawn;
}

export function rooftops(look) {
  const { hour, random } = look;
  const roof = (width) =>
    random.pick([`M0 0l4-8h3v-5h3v5H${width - 4}l4 8z`, `M0 0L${width / 2}-11L${width} 0z`]);
  const dome = 'M-15 0v-56h2c0-12 7-18 11-19v-6l2-7 2 7v6c4 1 11 7 11 19h2V0z';
  const spire = 'M-7 0v-58h2L0-92l5 34h2V0z';
  return [
    at(random.between(20, 150), 0, path(dome, hour.far)),
    at(random.between(240, 370), 0, path(spire, hour.far)),
    blocks(look, hour.far, [26, 44], roof),
    blocks(look, mix(hour.far, hour.near, 0.7), [10, 27], roof),
  ];
}

export function skyline(look) {
  const { hour, random } = look;
  const crown = (width) =>
    random.pick([
      '',
      '',
      `M0 0L${width}-9V0z`,
      `M5 0v-6H${width / 2 - 1}l1-14 1 14H${width - 5}V0z`,
    ]);
  return [
    blocks(look, hour.far, [32, 78], crown),
    blocks(look, mix(hour.far, hour.near, 0.7), [14, 46], crown),
  ];
}

function ridge({ random }, height, colour) {
  const crests = times(3, (index) => {
    const y = -height * (index % 2 ? random.between(0.85, 1.1) : random.between(0.4, 0.7));
    return `S${index * 130 + 70} ${y} ${index * 130 + 130} ${y}`;
  });
  return path(`M0 1V${-height}${crests.join('')}V1z`, colour);
}

export const hills = (look) => [
  ridge(look, 60, look.hour.far),
  ridge(look, 38, mix(look.hour.near, look.lit('#9bb56f'), 0.4)),
  ridge(look, 18, mix(look.hour.near, look.lit('#7ba862'), 0.7)),
];

export function peaks(look) {
  const { hour, lit, random } = look;
  const peak = (rock) => [
    path('M-100 1L-42-56l10 5L0-92l30 42 12-6L100 1z', rock),
    path('M0-92l22 31-12-5-6 11-9-12-10 8-2-7-6 3z', lit(LINEN)),
    path('M0-92l30 42 12-6L100 1H16L2-34l8-18-10-18z', veil(hour.near, 0.4)),
  ];
  return [
    [130, 270].map((x) => at(random.around(x, 30), 0, peak(hour.far), random.between(0.8, 1))),
    [40, 350].map((x) =>
      at(random.around(x, 30), 0, peak(mix(hour.far, hour.near, 0.5)), random.between(0.95, 1.25)),
    ),
    ridge(look, 24, mix(hour.near, lit(LEAF), 0.5)),
  ];
}

export function sea({ hour, lit, random }) {
  const boat = [
    path('M0-3V-22L11-3zM-2-3V-17L-9-3z', lit(LINEN)),
    path('M-10-1.5h21l-4 4h-14z', hour.near),
  ];
  return [
    at(random.pick([30, 340]), -33, [
      path('M-90 0q30-6 48-22t34-2 30 8T84 0z', hour.far),
      path('M-70 0q20-16 40-12T20 0z', mix(hour.far, hour.near, 0.7)),
    ]),
    rect(0, -34, WIDTH, 35, downward(mix(hour.near, '#1f86bd', 0.45), lit('#55c6cf'))),
    times(16, () =>
      line(
        `M${random.between(0, WIDTH)} ${random.between(-31, -3)}h${random.between(6, 22)}`,
        veil(tint(hour.sky.at(-1)), 0.5),
        0.8,
      ),
    ),
    at(random.between(40, 350), -26, boat, 0.8),
  ];
}
