import { veil } from '../colours.js';
import { at, circle, downward, line, path, times, within } from '../svg.js';

const BODY =
  'M770 400C755 325 690 285 620 295C555 304 520 350 495 395C470 440 430 462 385 455L300 500C285 640 385 755 530 755C680 755 770 640 772 510C773 470 777 440 770 400z';
const TAIL =
  'M305 560C275 450 232 335 220 258Q216 224 248 214L304 201Q336 196 341 230C352 320 380 410 440 462z';
const BREAST = 'M790 436C700 436 645 478 622 550C595 640 480 700 320 655V800H800z';
const WING =
  'M588 505C608 592 540 660 440 652C395 648 352 626 322 590C380 562 410 502 470 476C520 455 576 462 588 505z';
const BROW = 'M756 374C712 318 612 322 540 408C618 362 690 356 756 374z';

const CREAM = '#fff1dc';
const RUST = '#b8431f';
const DARK = '#16203c';
const GOLD = '#ffc55c';

const bars = (count, draw) => line(times(count, draw).join(''), veil('#7a2a14', 0.55), 11);

/** The wren, about 660 wide and 630 high, with its feet on the origin. */
export const wren = () =>
  at(-535, -826, [
    line('M492 740l-8 84M580 735l10 89', '#e8935f', 17),
    path(TAIL, downward('#f08a58', '#cc4829')),
    within(
      TAIL,
      bars(5, (bar) => `M200 ${282 + bar * 44}q100-44 200-42`),
    ),
    path('M760 386Q832 386 884 410Q826 426 764 436z', GOLD),
    path(BODY, downward('#f79a6a', '#dc5f35')),
    within(BODY, path(BREAST, downward(CREAM, '#ffc9a3', '#ffa285'))),
    path(WING, downward('#cc4829', RUST)),
    within(
      WING,
      bars(3, (bar) => `M${372 + bar * 40} ${550 - bar * 6}q-4 56 34 110`),
    ),
    times(3, (spot) => circle(492 + spot * 27, 520 + spot * (14 + spot * 3), 9, CREAM)),
    path('M690 388C650 380 606 394 566 424C610 412 650 412 690 416z', RUST),
    path(BROW, CREAM),
    circle(690, 402, 24, DARK),
    circle(698, 394, 8, '#ffffff'),
  ]);

/** The wren on a room key, centred on the origin and about 760 across. */
export const emblem = () =>
  at(0, 290, [
    wren(),
    line('M-170 8H270M-170 8a62 62 0 1 0 0 .1', GOLD, 32),
    line('M186 14v50M250 14v62', GOLD, 32),
  ]);
