import { BRASS, LEAF, LINEN, SHADOW, shade, tint, veil } from '../colours.js';
import { band } from '../parts/facade.js';
import { curtain, pictureWindow } from '../parts/interior.js';
import { footShadow } from '../parts/light.js';
import { flowers, leaf } from '../parts/plants.js';
import { HEIGHT, WIDTH } from '../parts/sky.js';
import {
  at,
  bothSides,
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
} from '../svg.js';

const TABLE = 150;
const CHINA = rightward('#ffffff', LINEN, shade(LINEN, 0.14));
const CRUST = downward('#f3bd66', '#cf7f32');
const BERRY = '#d8434f';

// Everything on the table stands on the origin.
const plate = ({ scheme }, radius) => [
  ellipse(2, 3, radius, radius * 0.3, SHADOW),
  ellipse(0, 0, radius, radius * 0.3, '#ffffff'),
  ellipse(0, 0, radius * 0.9, radius * 0.26, scheme.accent),
  ellipse(0, 0, radius * 0.87, radius * 0.245, LINEN),
];

const berries = (x, y) =>
  at(x, y, [
    circle(0, 0, 4, BERRY),
    circle(7, 2, 3, '#4a4f96'),
    circle(-6, 3, 3, '#4a4f96'),
    circle(-1, -1.5, 1, veil(LINEN, 0.6)),
  ]);

function croissant() {
  const roll = (x, y, angle, size) =>
    at(
      x,
      y,
      turned(angle, [ellipse(0, 0, 12.8, 17.6, '#b5672a'), ellipse(0, -0.5, 12, 17, CRUST)]),
      size,
    );
  return [
    bothSides([roll(33, 0, 20, 0.45), roll(26, -6, 38, 0.66), roll(14, -11, 20, 0.86)]),
    roll(0, -13, 0, 1),
    line('M-4-24q4-3 8 0', veil(LINEN, 0.6), 1.6),
  ];
}

const pancakes = () => [
  times(4, (layer) => [
    band(62, -4 - layer * 7, 8, '#c98238', 4),
    band(62, -4 - layer * 7, 5, '#f5cf8a', 3),
  ]),
  ellipse(0, -25, 30, 6, CRUST),
  path(
    'M-20-26q20-7 40 0q2 5-5 6v9a2.5 2.5 0 0 1-5 0v-8H-6v4a2.5 2.5 0 0 1-5 0v-5q-11-1-9-6z',
    '#a5551f',
  ),
  berries(0, -30),
  berries(36, 2),
];

const eggsOnToast = () => [
  row(2, 42, () => [
    band(42, -10, 17, '#b9732f', 7),
    band(42, -14, 17, '#eec27c', 7),
    path('M-17-7q0-9 14-9t19 5-10 10-23-6z', '#ffffff'),
    path('M-7-9a7 7.5 0 0 1 14 0q-7 4-14 0z', downward('#ffcb3d', '#f59a1e')),
  ]),
  [-50, 0, 50].map((angle) => at(0, 9, turned(angle, leaf(11, LEAF)))),
];

const coffee = (look) => [
  plate(look, 27),
  line('M15-20c13-3 12 13-2 13', LINEN, 3.2),
  path('M-17-25h34C17-6 10 1 0 1S-17-6-17-25z', CHINA),
  ellipse(0, -25, 17, 4.6, '#ffffff'),
  ellipse(0, -24.6, 14.5, 3.3, '#74432a'),
  row(2, 10, () => line('M0-33c-6-7 5-10 0-19', veil(LINEN, 0.75), 1.8)),
];

const juice = () => [
  footShadow(16),
  path('M-13-46h26L10 0h-20z', veil('#ffffff', 0.6)),
  path('M-11-37h22L8.5-3h-17z', downward('#ffc23c', '#f7931e')),
  line('M-7-32l1.5 24', veil(LINEN, 0.6), 1.8),
  at(13, -45, [
    circle(0, 0, 8.5, '#f7931e'),
    circle(0, 0, 7, '#ffd873'),
    times(3, (cut) => turned(cut * 60, line('M-6 0H6', LINEN, 0.7))),
  ]),
];

const teapot = ({ scheme: { accent } }) => [
  footShadow(28),
  line('M19-36c21-4 19 26 0 26', shade(accent, 0.15), 4),
  path('M-19-8C-36-12-30-30-41-38h8c6 4 4 12 14 12z', accent),
  path(
    'M-13-44C-30-32-28 0-14 0h28C28 0 30-32 13-44z',
    rightward(tint(accent, 0.2), accent, shade(accent, 0.2)),
  ),
  path('M-14-44q14-13 28 0z', tint(accent, 0.25)),
  circle(0, -53, 3.2, BRASS),
  line('M-14-33q-5 8-3 17', veil(LINEN, 0.5), 2.2),
];

const fruitBowl = () => [
  footShadow(24),
  circle(1, -34, 10, '#9cc24d'),
  at(1, -43, turned(50, leaf(10, LEAF))),
  circle(-14, -26, 11, '#f7931e'),
  circle(14, -26, 10.5, BERRY),
  path('M-30-23h60Q28-6 10-3v3h-20v-3Q-28-6-30-23z', CHINA),
];

function tableTop({ scheme, random }) {
  const cloth = random.chance(0.6);
  const top = cloth ? tint(scheme.plaster, 0.3) : tint(scheme.wood, 0.15);
  const weave = veil(cloth ? scheme.wall : shade(top, 0.5), 0.18);
  return [
    rect(0, TABLE, WIDTH, HEIGHT - TABLE, downward(shade(top, 0.1), top)),
    times(6, (rank) =>
      rect(0, TABLE + 5 + rank * (12 + rank * 2), WIDTH, cloth ? 6 + rank * 2 : 1, weave),
    ),
    cloth &&
      times(15, (stripe) =>
        path(`M${stripe * 26 + 6} ${TABLE}h13L${stripe * 52 - 156} ${HEIGHT}h-26z`, weave),
      ),
  ];
}

export function breakfast(look) {
  const { scheme, random } = look;
  const [left, right] = random.shuffle([teapot(look), fruitBowl(), at(0, 0, flowers(look), 1.9)]);
  return [
    rect(0, 0, WIDTH, TABLE, scheme.wall),
    at(WIDTH / 2, 0, [
      at(0, 14, pictureWindow(look, 290, 124, box)),
      bothSides(at(152, 0, curtain(LINEN, 130), 1.3)),
    ]),
    tableTop(look),
    at(58, 168, left),
    at(326, 168, right),
    at(268, 184, juice()),
    at(186, 186, [plate(look, 54), random.pick([croissant, pancakes, eggsOnToast])()], 1.15),
    at(94, 204, coffee(look), 1.05),
    line('M160 226l58 5m0-3 14 1m-14 2 14 1m-15 2 14 1M218 228l-1 6M156 237l74 7', BRASS, 1.8),
  ];
}
