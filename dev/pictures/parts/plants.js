// Each plant stands on the origin. Trees are about 90 high.
import { CLAY, LEAF, LINEN, shade, tint } from '../colours.js';
import { at, bothSides, circle, line, path, rect, times, turned } from '../svg.js';
import { footShadow } from './light.js';

const BARK = '#6b4a3a';
const CROWN = [
  [-19, -47, 17],
  [18, -46, 18],
  [0, -50, 20],
  [13, -66, 17],
  [-13, -64, 18],
  [-2, -76, 14],
];

export const leaf = (length, colour) =>
  at(0, 0, path('M0 0C-26-26-22-72 0-100C22-72 26-26 0 0z', colour), length / 100);

const crownedTree = ({ lit, random }, colour) => [
  footShadow(24),
  line('M0 0V-46M0-22l-11-16M0-28l12-14', lit(BARK), 4),
  CROWN.map(([x, y, radius], index) =>
    circle(x, y, radius, lit(shade(colour, 0.3 - index * 0.06))),
  ),
  times(12, () =>
    at(
      random.around(-3, 28),
      random.around(-60, 24),
      turned(random.between(-70, 70), leaf(6, lit(tint(colour, 0.28)))),
    ),
  ),
];

export const limeTree = (look) => crownedTree(look, look.random.pick([LEAF, '#5da35a', '#4a9a62']));
export const cherryTree = (look) => crownedTree(look, look.random.pick(['#f9b4c6', '#ea7a54']));

export const cypress = ({ lit }) => [
  footShadow(14),
  line('M0 0v-10', lit(BARK), 3),
  path('M0-104C13-76 20-10 0-6C-20-10-13-76 0-104z', lit('#2f7356')),
  path('M0-104C13-76 20-10 0-6C7-30 5-70 0-104z', lit('#245a4a')),
];

export const pine = ({ lit }) => [
  footShadow(22),
  line('M0 0v-14', lit(BARK), 4),
  times(4, (tier) =>
    at(
      0,
      -10 - tier * 20,
      [
        path('M0-42Q-10-16-27-2Q0 5 27-2Q10-16 0-42z', lit('#2f7a5c')),
        path('M0-42V1.5Q14 1.5 27-2Q10-16 0-42z', lit('#235c4d')),
      ],
      1 - tier * 0.17,
    ),
  ),
];

export function palm({ lit }) {
  const frond = (colour) =>
    path('M0 0C10-17 34-17 48 4L39-2 37 2 30-4 27 1 21-5 17 0 12-3z', lit(colour));
  const fan = (colour, angles) => angles.map((angle) => turned(angle, frond(colour)));
  return [
    footShadow(20),
    path('M-4 0C-5-30-2-60 8-88h4C4-60 2-30 4 0z', lit('#9a7050')),
    at(10, -87, [
      bothSides([fan(shade(LEAF, 0.25), [-22, 38]), fan(LEAF, [-52, 8])]),
      [-3, 3].map((x) => circle(x, 4, 3.2, lit(BARK))),
    ]),
  ];
}

/** A low shrub, about 44 wide, in flower. */
export const shrub = ({ lit, random }, bloom) => [
  path('M-22 0a11 11 0 0 1 8-15a14 14 0 0 1 26-1a11 11 0 0 1 10 16z', lit(shade(LEAF, 0.22))),
  path('M-16 0a9 9 0 0 1 11-11a10 10 0 0 1 17 11z', lit(LEAF)),
  times(9, (index) => circle(index * 4 - 16, random.between(-17, -4), 1.6, lit(bloom))),
];

export const housePlant = ({ random }, pot = CLAY) => [
  footShadow(16),
  [-44, 42, -22, 24, -4, 9].map((angle, index) => {
    const stem = 12 + index * 4 + random.between(0, 6);
    const green = shade(tint(LEAF, 0.08), 0.36 - index * 0.07);
    const sprig = [
      at(0, -stem, leaf(30, green)),
      line(`M0 0V${-stem - 20}`, shade(green, 0.25), 0.9),
    ];
    return at(0, -18, turned(angle, sprig));
  }),
  path('M-11-20h22l-3 20h-16z', pot),
  path('M4-20h7l-3 20H3z', shade(pot, 0.12)),
  rect(-12.5, -23, 25, 5, tint(pot, 0.12), 1.5),
];

export const flowers = ({ scheme }) => [
  [-48, 46].map((angle) => at(0, -13, turned(angle, leaf(15, LEAF)))),
  [-24, 22, -2].map((angle, index) =>
    at(
      0,
      -12,
      turned(angle, [
        line(`M0 0v${-16 - index * 3}`, shade(LEAF), 0.9),
        at(
          0,
          -15 - index * 3,
          path('M-3.5-8l2 2 1.5-3 1.5 3 2-2C5 2-5 2-3.5-8z', index === 2 ? '#f6c14e' : '#ee6f5c'),
        ),
      ]),
    ),
  ),
  path('M-3-16h6c-1 5 4 6 4 11q0 5-4 5h-6q-4 0-4-5c0-5 5-6 4-11z', tint(scheme.accent, 0.15)),
  line('M-4-4q-1-3 1-5', LINEN, 0.9),
];
