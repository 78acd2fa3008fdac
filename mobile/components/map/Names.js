import { StyleSheet, View } from 'react-native';
import { iconFor } from '../../utils/destinations';
import { toScreen } from '../../utils/map/camera';
import { placeLabels, textWidth } from '../../utils/map/layout';
import { toPlane } from '../../utils/map/plane';
import { rulerAt } from '../../utils/map/ruler';
import { RINGS } from './Ground';
import Label, { WIDEST_LABEL } from './Label';
import Mark, { MARK_SIZE } from './Mark';
import Placed from './Placed';

const LINE = 18;
const ICON_ROOM = 16;
const BY_MARK = (MARK_SIZE + LINE) / 2;
const RING_BEARINGS = [180, 0, 135, 225, 45, 315].map((degrees) => (degrees * Math.PI) / 180);

/** A label to place, at the first free one of the offsets from `at` that `offsetsFor(width)` gives. */
function candidate(key, at, look, offsetsFor) {
  const width = Math.min(WIDEST_LABEL, textWidth(look.text) + (look.icon ? ICON_ROOM : 2));
  const spots = offsetsFor(width).map(([dx, dy]) => ({
    x: at.x + dx,
    y: at.y + dy,
    flipped: look.quiet && dx < 0,
  }));
  return { key, look, width, height: LINE, spots };
}

const markLabel = ({ name, tone }, at) =>
  candidate(`mark ${name}`, at, { text: name, tone }, (width) => [
    [0, BY_MARK],
    [0, -BY_MARK],
    [(MARK_SIZE + width) / 2, 0],
    [-(MARK_SIZE + width) / 2, 0],
  ]);

const areaLabel = ({ id, name, chosen }, at) =>
  candidate(id, at, areaLook({ name, chosen }), (width) =>
    [0, -0.5, 0.5, -1, 1, -1.6, 1.6].flatMap((lines) =>
      [0, -width / 3, width / 3].map((dx) => [dx, lines * LINE]),
    ),
  );

// The icon stands on the landmark, with the name to one side or the other.
const placeLabel = ({ id, name, kind }, at) =>
  candidate(id, at, { text: name, icon: iconFor(kind), tone: 'link', quiet: true }, (width) => [
    [(width - ICON_ROOM) / 2, 0],
    [(ICON_ROOM - width) / 2, 0],
  ]);

const ringLabel = (ring, ruler, at) =>
  candidate(ring, at, { text: ruler.label(ring), tone: 'placeholder', quiet: true }, () =>
    RING_BEARINGS.map((bearing) =>
      [Math.sin(bearing), -Math.cos(bearing)].map((share) => share * ring * ruler.px),
    ),
  );

/** An area's name, as the props of a Label. A tick marks a chosen one. */
export const areaLook = ({ name, chosen }) =>
  chosen ? { text: name, tone: 'good', icon: 'checkmark-circle' } : { text: name, tone: 'text' };

/** A drawn map's marks, and as many of its names as fit around them and the `obstacles`. */
export default function Names({ origin, view, marks, areas, places, centre, obstacles }) {
  const at = (point) => toScreen(view, toPlane(origin, point));
  const ruler = rulerAt(view.scale);
  const labels = placeLabels(
    [
      ...marks.map((mark) => markLabel(mark, at(mark))),
      ...areas.map((area) => areaLabel(area, at(area))),
      ...places.map((place) => placeLabel(place, at(place))),
      ...(centre ? RINGS.map((ring) => ringLabel(ring, ruler, at(centre))) : []),
    ],
    [
      ...obstacles,
      ...marks.map((mark) => ({ ...at(mark), width: MARK_SIZE - 1, height: MARK_SIZE - 1 })),
    ],
    view,
  );

  return (
    <View style={styles.layer}>
      <View aria-hidden>
        {labels.map(({ key, x, y, look, flipped }) => (
          <Placed key={key} x={x} y={y}>
            <Label {...look} flipped={flipped} />
          </Placed>
        ))}
      </View>
      {marks.map((mark) => (
        <Placed key={mark.icon} {...at(mark)}>
          <Mark {...mark} />
        </Placed>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
