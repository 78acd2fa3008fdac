// Each building is centred on the origin, where its door is.
import { CLAY, IRON, LAMP, LINEN, mix, SHADOW, shade, tint, veil } from '../colours.js';
import {
  arch,
  at,
  bothSides,
  box,
  circle,
  downward,
  line,
  path,
  rect,
  row,
  times,
} from '../svg.js';
import {
  awning,
  band,
  casement,
  entrance,
  glass,
  ledge,
  LIT_GLASS,
  railing,
  sign,
  windowBox,
} from './facade.js';

const SLATE = '#48527a';
const BRICKS = ['#b5573f', '#8c4a40', '#c9805a', '#4f6480'];
const GABLES = [
  'M0 0H34v-8h-8v-8h-8v-8h-8v-8H0z',
  'M0 0H34v-4C20-6 17-14 16-22Q12-32 0-32z',
  'M0 0H34L0-32z',
  'M0 0H34v-19h3v-5H0z',
];

const shopWindow = (look, stripes) => [
  band(stripes * 4 - 6, -25, 20, LIT_GLASS),
  line('M0-5v-20', look.lit(IRON), 0.8),
  at(0, -29, awning(look, stripes)),
];

export function mansard(look) {
  const { lit, scheme, random } = look;
  const bays = random.pick([5, 7, 7]);
  const width = bays * 29 + 8;
  const half = width / 2;
  const stone = lit(scheme.facade);
  const dressing = lit(tint(scheme.facade, 0.6));
  const storey = (floor) => [
    band(width, 0, 1.5, dressing),
    row(bays, 29, () => [
      band(17, -23, 2, shade(stone, 0.14)),
      casement(look, 13, 20),
      floor !== 1 && railing(18, 7, lit(IRON)),
      floor === 0 && at(0, -7, windowBox(look, 4), 0.9),
    ]),
    floor === 1 && [ledge(width - 8, 0, dressing), railing(width - 6, 7, lit(IRON))],
  ];
  return [
    bothSides(
      at(half - 36, -156, [
        row(3, 4.5, () => band(3, -4, 5, lit(CLAY))),
        band(15, 0, 12, shade(stone)),
      ]),
    ),
    path(`M${-half}-121l13-27H${half - 13}l13 27z`, downward(lit(SLATE), lit(shade(SLATE, 0.3)))),
    band(width - 22, -150, 2.5, lit(tint(SLATE)), 1),
    at(
      0,
      -126,
      row(bays - 1, 29, () => [path(arch(-7, -17, 14, 18), dressing), casement(look, 9, 14, arch)]),
    ),
    band(width, -121, 121, stone),
    band(width, -36, 36, shade(stone, 0.1)),
    times(5, (course) => band(width, -30 + course * 6, 0.6, SHADOW)),
    rect(half - 12, -121, 12, 121, veil(SLATE, 0.12)),
    ledge(width, -123, dressing),
    times(3, (floor) => at(0, -40 - floor * 27, storey(floor))),
    row(bays, 30, (bay) => bay !== (bays - 1) / 2 && shopWindow(look, 5)),
    entrance(look),
    at(0, -35, sign(), 0.85),
  ];
}

function gabledHouse(look, colour, floors, groundFloor) {
  const { lit, random } = look;
  const height = 38 + floors * 26;
  const gable = random.pick(GABLES);
  return [
    at(0, 0.5 - height, [
      bothSides(line(gable, lit(LINEN), 3.5)),
      bothSides(at(-0.3, 0, path(gable, lit(colour)))),
      at(0, -6, casement(look, 9, 13, arch)),
    ]),
    band(70, -height, height, lit(colour)),
    times(26, () =>
      rect(random.between(-34, 28), random.between(-height, -38), 5, 1.6, veil(LINEN, 0.12)),
    ),
    times(floors, (floor) =>
      at(
        0,
        -43 - floor * 26,
        row(3, 21, () => [
          casement(look, 12, 17),
          floor === 0 ? at(0, 1, windowBox(look, 4), 0.85) : band(15, 0, 1.8, lit(LINEN)),
        ]),
      ),
    ),
    band(70, -35, 35, lit(shade(colour, 0.4))),
    ledge(64, -37, lit(LINEN)),
    groundFloor,
  ];
}

export function townhouse(look) {
  const [left, right] = look.random.shuffle(BRICKS);
  const shop = row(2, 32, () => shopWindow(look, 7));
  return [
    at(-70, 0, gabledHouse(look, left, 2, shop)),
    at(70, 0, gabledHouse(look, right, look.random.integer(2, 3), shop)),
    gabledHouse(look, tint(look.scheme.wall, 0.12), 3, [entrance(look), at(0, -35, sign(), 0.85)]),
  ];
}

function glassBlock(look, bays, floors, frame) {
  const width = bays * 13 + 6;
  const height = floors * 14 + 38;
  return [
    band(width, -height, height, frame),
    times(floors, (floor) =>
      at(
        0,
        5 - height + floor * 14,
        row(bays, 13, () => band(11.5, 0, 10.5, glass(look), 0.6)),
      ),
    ),
    path(`M${-width / 2} ${70 - height}l${width}-60v26l${-width} 60z`, veil(LINEN, 0.13)),
    rect(width / 2 - 7, -height, 7, height, SHADOW),
    band(width + 4, -height - 3, 3, tint(frame, 0.3), 1),
  ];
}

export function tower(look) {
  const { lit, scheme, random } = look;
  const floors = random.integer(7, 9);
  const stone = lit(scheme.facade);
  const metal = lit(mix(scheme.wall, IRON, 0.35));
  return [
    at(-70, 0, glassBlock(look, 5, random.integer(3, 5), shade(stone, 0.08))),
    at(68, 0, glassBlock(look, 4, random.integer(4, 6), shade(stone, 0.14))),
    at(0, -41 - floors * 14, [band(52, -8, 8, shade(metal)), line('M14-8v-14', metal, 1.2)]),
    glassBlock(look, 7, floors, metal),
    band(220, -36, 36, stone),
    row(9, 23, () => [
      band(20, -25, 25, LIT_GLASS),
      line('M0-25v6', metal, 0.5),
      circle(0, -18, 1.8, LINEN),
    ]),
    line(`${box(-10, -20, 20, 20)}M0 0v-20`, metal, 1.3),
    ledge(220, -38, lit(LINEN)),
    bothSides(rect(35, -26, 2.5, 26, metal)),
    band(88, -30, 5, lit(scheme.accent), 1.5),
    row(7, 11, () => circle(0, -24.5, 1, LAMP)),
    at(0, -37, sign(), 1.1),
  ];
}
