import { IRON, LAMP, LEAF, LINEN, shade, tint, veil } from '../colours.js';
import { band, railing } from '../parts/facade.js';
import { FLOOR, floorboards, floorTiles } from '../parts/interior.js';
import { footShadow, glow } from '../parts/light.js';
import { leaf, shrub } from '../parts/plants.js';
import { view, WIDTH } from '../parts/sky.js';
import {
  at,
  bothSides,
  circle,
  downward,
  ellipse,
  line,
  path,
  rect,
  row,
  times,
  turned,
} from '../svg.js';

/** A string of bulbs that sags from the origin to the same height, half the picture away. */
function festoon(sag) {
  const span = WIDTH / 2;
  const bulb = (index) => {
    const along = (index + 0.5) / 7;
    const y = 4 * sag * along * (1 - along) + 3;
    return [glow(along * span, y, 11), circle(along * span, y, 2.5, tint(LAMP, 0.4))];
  };
  return [line(`M0 0q${span / 2} ${sag * 2} ${span} 0`, IRON, 0.8), times(7, bulb)];
}

function pergola({ lit, scheme, random }) {
  const timber = lit(shade(scheme.wood, 0.3));
  const bloom = random.pick(['#b79af0', '#f277ab', tint(LEAF, 0.3)]);
  const foliage = [shade(LEAF, 0.3), shade(LEAF, 0.12), LEAF, bloom].map(lit);
  return [
    [10, WIDTH - 17].map((x) => rect(x, 20, 7, FLOOR - 14, timber)),
    rect(0, 26, WIDTH, 8, timber),
    times(13, (rafter) => rect(rafter * 32, 16, 5, 12, shade(timber))),
    times(170, (index) => {
      const x = index * 2.3;
      const droop = 22 + ((x - WIDTH / 2) / 30) ** 2;
      const sprig = turned(
        random.between(90, 270),
        leaf(random.between(11, 17), random.pick(foliage)),
      );
      return at(x, 10 + random.between(0, droop), sprig);
    }),
  ];
}

const canopy = ({ lit, scheme }) =>
  times(15, (stripe) => {
    const colour = lit(stripe % 2 ? LINEN : scheme.accent);
    return path(`M${stripe * 26} 0h26v34a13 11 0 0 1-26 0z`, downward(shade(colour, 0.2), colour));
  });

const chair = ({ lit, scheme }) => [
  footShadow(17),
  line('M-11 0l2-25H10L13 0M10-25l5-29M-10-11h21', lit(shade(scheme.wood, 0.45)), 2.2),
  line('M-10-27H7M10-36l3-17', lit(scheme.accent), 5.5),
];

const wineGlass = () => [
  path('M-3.5-16h7q2 9-3.5 9t-3.5-9z', veil(LINEN, 0.7)),
  path('M-3.6-12h7.2q0 4.5-3.6 4.5t-3.6-4.5z', '#d8434f'),
  line('M0-7v7m-2.5 0h5', LINEN, 0.8),
];

const table = (look) => [
  bothSides(at(42, 0, chair(look))),
  footShadow(26),
  line('M0-30V-6M-12 0Q0-12 12 0', IRON, 2.6),
  path('M-28-44h56l2 19q-30 7-60 0z', downward(shade(LINEN, 0.14), look.lit(LINEN))),
  ellipse(0, -44, 28, 4.5, LINEN),
  at(0, -44, [
    row(2, 34, wineGlass),
    path('M-9 0v-15q0-3 2.5-5v-7h3v7q2.5 2 2.5 5V0z', '#27604c'),
    rect(-9, -12, 8, 7, look.scheme.trim),
    glow(6, -8, 15),
    rect(4, -6, 4, 7, LINEN, 1),
    ellipse(6, -8.5, 1.3, 2.4, '#ffb23e'),
  ]),
];

const planter = (look) => [
  footShadow(24),
  at(0, -19, shrub(look, look.scheme.trim)),
  band(40, -20, 20, look.lit(look.scheme.wall), 2),
];

export function terrace(look) {
  const { lit, scheme, random } = look;
  const furniture = random.chance(0.5)
    ? [at(0, -10, planter(look), 0.8), row(2, 184, () => at(0, 0, table(look), 1.1))]
    : [row(2, 270, () => at(0, -6, planter(look), 1.2)), at(0, 8, table(look), 1.35)];
  return [
    view(look, 168, random.between(200, 290)),
    rect(0, 168, WIDTH, FLOOR - 168, lit(shade(scheme.facade, 0.08))),
    at(WIDTH / 2, 168, [railing(WIDTH, 14, lit(IRON), 6), band(WIDTH, -1, 4, lit(LINEN))]),
    random.chance(0.5) ? floorboards(lit(scheme.wood)) : floorTiles(lit('#e2a580'), lit('#cf8a66')),
    times(2, (swag) => at((swag * WIDTH) / 2, 38, festoon(32))),
    random.pick([pergola, pergola, canopy])(look),
    at(WIDTH / 2, FLOOR + 22, furniture),
  ];
}
