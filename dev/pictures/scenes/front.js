import { IRON, LAMP, LINEN, shade, tint, veil } from '../colours.js';
import { lantern } from '../parts/facade.js';
import { footShadow } from '../parts/light.js';
import { shrub } from '../parts/plants.js';
import { HEIGHT, view, WIDTH } from '../parts/sky.js';
import { at, circle, downward, line, path, rect, row } from '../svg.js';

const GROUND = 207;
const DEPTH = HEIGHT - GROUND;

const streetLamp = (look) => [
  line('M0 0v-44', look.lit(IRON), 1.6),
  line('M0 0v-9', look.lit(IRON), 3.4),
  at(0, -49, lantern(look), 1.3),
];

function car({ hour, lit, random, scheme }) {
  const paint = lit(random.pick([scheme.accent, scheme.trim, LINEN]));
  return [
    footShadow(36),
    path('M-32-5q-2-11 7-13q5-12 18-12h6q10 0 16 11q17 1 17 14z', downward(paint, shade(paint))),
    path('M-20-18q4-9 13-9v9zM-4-27q10-1 15 9H-4z', tint(hour.glass, 0.3)),
    circle(28.5, -12, 2, LAMP),
    line('M-33-5h66', lit('#d5d9e2'), 2),
    row(2, 38, () => [circle(0, -4, 6, IRON), circle(0, -4, 2.8, lit('#d5d9e2'))]),
  ];
}

const street = (look) => [
  rect(-WIDTH, 0, WIDTH * 2, DEPTH, downward(look.lit('#6a7190'), look.lit('#4b5170'))),
  rect(-WIDTH, 0, WIDTH * 2, 17, look.lit('#d9cdbf')),
  rect(-WIDTH, 17, WIDTH * 2, 3, look.lit('#a59b9b')),
  row(12, 44, () => rect(-10, 46, 20, 2, veil(LINEN, 0.4), 1)),
  path('M-11 0h22l6 17h-34z', look.lit(look.scheme.accent)),
  row(2, 62, () => at(0, 4, shrub(look, LINEN), 0.42)),
  row(2, 250, () => at(0, 13, streetLamp(look))),
  at(look.random.pick([-92, 84]), 40, car(look)),
];

const garden = (look) => [
  rect(-WIDTH, 0, WIDTH * 2, DEPTH, downward(look.lit('#8dbb6c'), look.lit('#4f9460'))),
  path(`M-18 0h36C22 22 70 34 66 ${DEPTH}H-34C-10 36-24 20-18 0z`, look.lit('#efdcb8')),
  row(6, 42, (index) => Math.abs(index - 2.5) > 1 && at(0, 6, shrub(look, look.scheme.trim), 0.7)),
  [-150, -112, 136].map((x, index) => at(x, DEPTH + 2, shrub(look, '#ffd3dc'), 1.6 - index * 0.2)),
  [-40, 66].map((x) => at(x, 30, streetLamp(look), 0.5)),
];

export function front(look) {
  const { random } = look;
  const middle = WIDTH / 2 - random.pick([0, 14, 28]);
  const tree = (x, scale) => at(x, GROUND + 5, look.tree(look), random.around(scale, 0.12));
  return [
    view(look, GROUND, middle + 146),
    at(middle, GROUND, [look.building(look), look.inTown ? street(look) : garden(look)]),
    tree(middle - 176, 1),
    tree(middle - 142, 0.72),
    tree(middle + 154, 0.66),
    tree(middle + 190, 0.9),
  ];
}
