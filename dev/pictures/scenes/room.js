import { BRASS, LINEN, shade, tint, veil } from '../colours.js';
import { band } from '../parts/facade.js';
import {
  artwork,
  curtain,
  featureWall,
  FLOOR,
  floorboards,
  globeLamp,
  pictureWindow,
  plainWall,
  sofa,
  tableLamp,
} from '../parts/interior.js';
import { footShadow } from '../parts/light.js';
import { flowers, housePlant } from '../parts/plants.js';
import { at, bothSides, circle, downward, ellipse, line, path, row, times } from '../svg.js';

// Headboards and beds are drawn from where the bed meets the foot of the wall.
const HEADBOARDS = [
  (width, { fabric }) => [
    band(width, -84, 70, downward(tint(fabric, 0.1), shade(fabric)), 12),
    times(2, (rank) =>
      row(Math.floor(width / 20) - rank, 18, () =>
        circle(0, rank * 9 - 75, 1.1, shade(fabric, 0.3)),
      ),
    ),
  ],
  (width, { fabric }) => {
    const flutes = Math.round(width / 15);
    return row(flutes, width / flutes, (flute) => {
      const drop = ((flute + 0.5) / flutes - 0.5) ** 2 * 70;
      return band(
        width / flutes,
        drop - 88,
        66,
        downward(tint(fabric, flute % 2 ? 0.14 : 0.04), shade(fabric)),
        7.5,
      );
    });
  },
  (width, { wood }) => [
    band(width, -82, 70, shade(wood, 0.12), 7),
    band(width - 9, -77.5, 60, tint(wood, 0.5), 4),
    row(Math.floor(width / 4) - 3, 4, () => line('M0-77v50', tint(wood, 0.15), 0.8)),
  ],
];

function bed({ scheme }, width, headboard) {
  const half = width / 2;
  const sleepers = width > 100 ? 2 : 1;
  // The covers widen towards the eye, from the pillows down to `y`.
  const cover = (y, fill) => {
    const edge = half + (y + 38) * 0.3;
    return path(
      `M${-edge} ${y}H${edge}L${half + 11}-2q2 4 2 10v15q0 4-4 4H${-half - 9}q-4 0-4-4V8q0-6 2-10z`,
      fill,
    );
  };
  return [
    at(0, 33, footShadow(half + 24)),
    headboard(width + 10, scheme),
    row(2, width + 6, () => band(5, 24, 10, shade(scheme.wood, 0.45), 1.5)),
    band(width, -44, 14, shade(LINEN, 0.14), 5),
    row(sleepers, half - 4, () => [
      band(50, -65, 22, shade(LINEN, 0.1), 7),
      path(
        'M-26-59Q0-63 26-59Q23-49 27-38Q0-35-27-38Q-23-49-26-59z',
        downward('#ffffff', shade(LINEN, 0.05)),
      ),
    ]),
    row(sleepers, 29, (side) =>
      path('M-14-54Q0-56 14-54Q12-45 14-35H-14Q-12-45-14-54z', side ? scheme.accent : scheme.trim),
    ),
    cover(-37, downward('#ffffff', shade(LINEN, 0.1))),
    line(`M${-half - 2}-27H${half + 2}`, shade(LINEN, 0.12), 1.2),
    cover(-13, downward(tint(scheme.accent, 0.16), scheme.accent, shade(scheme.accent, 0.2))),
    line(`M${-half - 10} 0H${half + 10}`, veil(LINEN, 0.22), 1.5),
    [17, 21].map((y) => band(width + 26, y, 1.2, veil(LINEN, 0.55))),
  ];
}

const nightstand = ({ scheme }) => [
  footShadow(18),
  bothSides(line('M10-10l2 10', shade(scheme.wood, 0.45), 2)),
  band(28, -32, 23, shade(scheme.wood, 0.22), 2.5),
  [-29, -19.5].map((y) => [band(23, y, 8, scheme.wood, 1), circle(0, y + 4, 1.1, BRASS)]),
];

function sleepingSide(look) {
  const { scheme, random } = look;
  const headboard = random.pick(HEADBOARDS);
  const hanging = random.chance(0.5);
  const bedside = (side) => [
    hanging && globeLamp(116),
    at(0, FLOOR + 8, nightstand(look)),
    at(
      0,
      FLOOR - 24,
      hanging ? side === 0 && at(0, 0, flowers(look), 0.7) : tableLamp(scheme.trim),
    ),
  ];
  const twin = random.chance(0.25);
  return [
    featureWall(look, 244),
    ellipse(0, FLOOR + 42, 138, 24, tint(scheme.plaster, 0.3)),
    line(`M-126 ${FLOOR + 42}a126 19 0 1 0 0-.01`, veil(scheme.wall, 0.35), 1.2),
    at(
      0,
      82,
      twin ? row(2, 124, () => artwork(look)) : row(random.integer(1, 2), 56, () => artwork(look)),
      0.92,
    ),
    row(twin ? 1 : 2, 190, bedside),
    at(
      0,
      FLOOR,
      row(twin ? 2 : 1, 120, () => bed(look, twin ? 70 : 134, headboard)),
    ),
  ];
}

function windowSide(look) {
  const { hour, scheme, random } = look;
  const drapes = random.pick([LINEN, tint(scheme.trim, 0.35), tint(scheme.wall, 0.3)]);
  return [
    hour.sun && path(`M-42 ${FLOOR + 4}h84l-12 62H-84z`, veil(hour.sun.colour, 0.18)),
    at(0, 44, pictureWindow(look, 92, 124)),
    bothSides(at(50, 34, curtain(drapes, 156))),
    line('M-67 34H67', BRASS, 2.5),
    random.chance(0.5)
      ? at(30, FLOOR + 24, sofa(1, scheme.fabric, scheme.accent))
      : at(44, FLOOR + 20, housePlant(look)),
  ];
}

export const room = (look) => [
  plainWall(look),
  floorboards(look.scheme.wood),
  at(322, 0, windowSide(look)),
  at(130, 0, sleepingSide(look)),
];
