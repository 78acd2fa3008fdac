import { BRASS, INK, LAMP, LINEN, SHADOW, shade, tint, veil } from '../colours.js';
import {
  arch,
  at,
  box,
  circle,
  downward,
  ellipse,
  line,
  path,
  rect,
  rightward,
  row,
  times,
  turned,
  within,
} from '../svg.js';
import { footShadow, glow } from './light.js';
import { leaf } from './plants.js';
import { HEIGHT, view, WIDTH } from './sky.js';

/** Where walls meet the floor. */
export const FLOOR = 192;

/** Where a line on the floor that leaves the wall at `x` has got to, `depth` nearer the eye. */
const splay = (x, depth) => x + ((x - WIDTH / 2) * depth) / 70;

export const floorboards = (wood) => [
  rect(0, FLOOR, WIDTH, HEIGHT - FLOOR, downward(shade(wood, 0.14), tint(wood, 0.14))),
  line(
    times(22, (board) => `M${board * 18} ${FLOOR}L${splay(board * 18, 78)} ${HEIGHT}`).join(''),
    veil(INK, 0.12),
    0.8,
  ),
];

export function floorTiles(light, dark) {
  const depths = [0, 9, 21, 36, 55, 78];
  const corner = (column, rank) => `${splay(column * 26, depths[rank])} ${FLOOR + depths[rank]}`;
  const tile = (column, rank) =>
    `M${corner(column, rank)}L${corner(column + 1, rank)} ${corner(column + 1, rank + 1)} ${corner(column, rank + 1)}z`;
  return [
    rect(0, FLOOR, WIDTH, HEIGHT - FLOOR, light),
    times(5, (rank) => times(8, (pair) => path(tile(pair * 2 + (rank % 2), rank), dark))),
    rect(0, FLOOR, WIDTH, 40, downward(SHADOW, veil(INK, 0))),
  ];
}

export const plainWall = ({ scheme }) => [
  rect(0, 0, WIDTH, FLOOR, downward(shade(scheme.plaster, 0.07), scheme.plaster)),
  rect(0, FLOOR - 7, WIDTH, 7, tint(scheme.plaster, 0.7)),
];

const slats = (colour) => row(30, 9, () => rect(0, 0, 1.4, FLOOR, shade(colour, 0.16)));
const stripes = (colour) => row(13, 22, () => rect(-5, 0, 10, FLOOR, tint(colour, 0.08)));
const panels = (colour) =>
  row(5, 60, () => line(box(-24, 18, 48, 108) + box(-24, 138, 48, 42), tint(colour, 0.17), 1.3));
const sprigs = (colour) => {
  const sprig = [-40, 0, 40].map((angle) => turned(angle, leaf(8, tint(colour, 0.17))));
  return times(9, (rank) =>
    at(
      (rank % 2) * 13,
      16 + rank * 21,
      row(12, 26, () => sprig),
    ),
  );
};

/** A stretch of coloured, patterned wall, centred on x = 0. */
export const featureWall = ({ scheme, random }, width) =>
  within(box(-width / 2, 0, width, FLOOR), [
    rect(-width / 2, 0, width, FLOOR, scheme.wall),
    random.pick([slats, stripes, panels, sprigs])(scheme.wall),
    rect(-width / 2, 0, width, 70, downward(veil(INK, 0.22), veil(INK, 0))),
  ]);

/** A window with the view through it. Its top is centred on the origin. */
export function pictureWindow(look, width, height, outline = look.opening) {
  const frame = outline(-width / 2, 0, width, height);
  const panes = Math.max(2, Math.round(width / 90));
  const scale = Math.max(0.8, width / WIDTH);
  const sunX = WIDTH / 2 + width / 5;
  return [
    within(frame, at((-WIDTH / 2) * scale, 0, view(look, height / scale, sunX), scale)),
    row(panes - 1, width / panes, () => line(`M0 0v${height}`, LINEN, 2)),
    line(frame, LINEN, 4),
    rect(-width / 2 - 6, height, width + 12, 4, LINEN, 1),
  ];
}

/** A tied-back curtain that hangs from the origin, on the right of a window. */
export const curtain = (colour, height) => [
  path(
    `M-16 0H14V${height}H-6Q-4 ${height * 0.8} 2 ${height * 0.66}Q-16 ${height * 0.45}-16 0z`,
    rightward(
      colour,
      shade(colour, 0.12),
      tint(colour, 0.1),
      shade(colour, 0.14),
      colour,
      shade(colour, 0.1),
    ),
  ),
  line(`M2 ${height * 0.66}l12-2`, BRASS, 2.2),
];

export const globeLamp = (drop) => [
  glow(0, drop, 38),
  line(`M0 0V${drop}`, BRASS, 1),
  rect(-2.5, drop - 11, 5, 5, BRASS, 1),
  circle(0, drop, 8, downward(LINEN, LAMP)),
];

export const tableLamp = (base) => [
  glow(0, -27, 42),
  line('M0-4v-18', BRASS, 1.6),
  ellipse(0, -7, 5.5, 7, base),
  path('M-7-36H7l5 18h-24z', downward(LINEN, LAMP)),
];

const ARTWORKS = [
  ({ accent, trim }) => [circle(-6, -2, 9, accent), rect(-2, -4, 15, 14, veil(trim, 0.9), 1)],
  ({ accent, trim, wall }) => [
    circle(9, -5, 4.5, trim),
    path('M-19 12L-7-7 6 12z', wall),
    path('M-4 12L7 1l12 11z', accent),
  ],
  ({ accent, trim, wall }) =>
    [accent, trim, wall, LINEN].map((colour, ring) =>
      path(arch(ring * 4 - 15, ring * 4 - 11, 30 - ring * 8, 22 - ring * 4), colour),
    ),
  ({ accent, trim, wall }) =>
    [wall, trim, accent, trim, wall].map((colour, index) =>
      at(0, 11, turned(index * 32 - 64, leaf(21, colour))),
    ),
];

/** A framed print, centred on the origin. */
export const artwork = ({ scheme, random }) => [
  rect(-23, -15, 49, 35, SHADOW),
  rect(-24.5, -17.5, 49, 35, BRASS, 1),
  rect(-23, -16, 46, 32, LINEN),
  random.pick(ARTWORKS)(scheme),
];

/** An armchair, or with more seats a sofa, standing on the origin. */
export function sofa(seats, colour, cushion) {
  const half = seats * 17;
  return [
    footShadow(half + 14),
    row(2, half * 2, () => line('M0 0v-9', BRASS, 2.2)),
    row(seats, 34, () => rect(-17.5, -50, 35, 36, downward(colour, shade(colour, 0.25)), 9)),
    rect(-half - 4, -19, half * 2 + 8, 12, shade(colour, 0.14), 4),
    row(seats, 34, (seat) => [
      at(0, -33, turned(seat % 2 ? 9 : -9, rect(-9, -8, 18, 17, seat % 2 ? LINEN : cushion, 4))),
      rect(-17, -26, 34, 10, tint(colour, 0.14), 4),
    ]),
    row(2, half * 2 + 6, () => rect(-5, -34, 10, 27, colour, 5)),
  ];
}

export const suitcase = (colour) => [
  line('M-4-30v-9h8v9', '#8b90a3', 1.4),
  row(2, 13, () => circle(0, -1.5, 2, INK)),
  rect(-11, -31, 22, 28, rightward(tint(colour, 0.1), shade(colour, 0.12)), 4),
  row(3, 5.5, () => line('M0-26v18', shade(colour, 0.22), 1)),
];
