import { BRASS, LAMP, LINEN, mix, shade, tint } from '../colours.js';
import { band } from '../parts/facade.js';
import {
  featureWall,
  FLOOR,
  floorTiles,
  globeLamp,
  pictureWindow,
  plainWall,
  sofa,
  suitcase,
  tableLamp,
} from '../parts/interior.js';
import { footShadow, glow } from '../parts/light.js';
import { flowers, housePlant } from '../parts/plants.js';
import { at, bothSides, circle, downward, ellipse, line, path, row, times } from '../svg.js';

const keyRack = ({ scheme, random }) => [
  band(92, -4, 53, shade(scheme.wood, 0.1), 3),
  times(3, (shelf) =>
    at(
      0,
      shelf * 15.5,
      row(6, 14.3, () => [
        band(12, 0, 13.5, shade(scheme.wood, 0.55), 1),
        random.chance(0.7) && [
          line('M0 2.5a1.5 1.5 0 1 0 .01 0', BRASS, 0.8),
          band(3, 6, 6, LAMP, 1.5),
        ],
      ]),
    ),
  ),
];

const bell = () => [
  path('M-6-2a6 6 0 0 1 12 0z', LAMP),
  line('M-7-1H7M0-8v-2m-1.5 0h3', BRASS, 1.4),
];

const desk = (look) => [
  footShadow(84),
  band(136, -5, 5, BRASS),
  band(144, -52, 48, downward(shade(look.scheme.wood, 0.2), tint(look.scheme.wood, 0.15)), 4),
  row(23, 6, () => line('M0-50v44', shade(look.scheme.wood, 0.3), 0.9)),
  band(154, -57, 6, LINEN, 2.5),
  at(0, -57, [
    at(-58, 0, tableLamp(look.scheme.accent)),
    at(14, 0, bell()),
    at(58, 0, flowers(look)),
  ]),
];

const chandelier = () => [
  glow(0, 62, 62),
  line('M0 0v74', BRASS, 1.4),
  circle(0, 76, 2.6, BRASS),
  bothSides(
    [12, 30].map((reach) => [
      line(`M0 68C0 82 ${reach} 82 ${reach} 64`, BRASS, 1.4),
      circle(reach, 60, 5, downward(LINEN, LAMP)),
    ]),
  ),
];

const coffeeTable = ({ scheme }) => [
  footShadow(26),
  bothSides(line('M14-17l5 17', BRASS, 1.8)),
  ellipse(0, -17, 27, 5, shade(LINEN, 0.15)),
  ellipse(0, -19, 27, 5, LINEN),
  band(20, -23, 4, scheme.wall, 1),
  band(16, -26, 3, scheme.trim, 1),
];

export function lobby(look) {
  const { scheme, random } = look;
  return [
    plainWall(look),
    floorTiles(
      tint(scheme.plaster, 0.5),
      mix(scheme.plaster, scheme.wall, random.pick([0.25, 0.7])),
    ),
    at(292, 0, [
      at(
        0,
        46,
        row(2, 78, () => pictureWindow(look, 58, 112)),
      ),
      ellipse(0, FLOOR + 34, 86, 19, tint(scheme.fabric, 0.3)),
      at(0, FLOOR + 16, sofa(random.integer(2, 3), scheme.accent, scheme.trim)),
      at(0, FLOOR + 42, coffeeTable(look)),
      at(80, FLOOR + 14, housePlant(look, BRASS), 1.1),
    ]),
    at(102, 0, [
      featureWall(look, 204),
      at(0, 92, keyRack(look)),
      random.chance(0.5) ? chandelier() : row(3, 66, (lamp) => globeLamp(lamp === 1 ? 66 : 76)),
      at(0, FLOOR + 17, desk(look)),
      at(96, FLOOR + 22, suitcase(scheme.trim), 1.25),
      at(114, FLOOR + 27, suitcase(scheme.fabric), 0.9),
    ]),
  ];
}
