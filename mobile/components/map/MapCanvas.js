import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../constants/map';
import PlatformMap from './PlatformMap';

const EMPTY = { areas: [], places: [], marks: [], pins: [] };

/**
 * The map under Results, the area picker and the hotel page, on every platform. It fills its parent.
 * @typedef {import('@roomwren/rules/geo').Point} Point
 * @param {object} props
 * @param {string} props.label
 * @param {import('../../utils/map/plane').Frame} props.frame The first view. Later ones are
 *   ignored, so that new data never moves the camera.
 * @param {(Point & { id: string, name: string, polygon: object, chosen?: boolean })[]} [props.areas]
 * @param {(Point & { id: string, name: string, kind: string })[]} [props.places] Landmarks.
 * @param {(Point & { name: string, icon: string, tone: string })[]} [props.marks]
 * @param {Point} [props.centre] Where distances are measured from.
 * @param {import('../../utils/map/pins').Pin[]} [props.pins]
 * @param {string} [props.chosenId] The pin that is filled.
 * @param {(pins: object[]) => void} [props.onChoose] Gets a pressed pin, with any on the same spot.
 * @param {(point: Point) => void} [props.onPress] A press on the ground.
 * @param {boolean} [props.still] A picture: it takes no touch.
 */
export default function MapCanvas({ frame, ...rest }) {
  const [firstFrame] = useState(frame);
  return (
    <View
      {...(rest.still && { accessible: true, role: 'img', 'aria-label': rest.label })}
      style={[styles.map, rest.still && styles.still]}
    >
      <PlatformMap {...EMPTY} {...rest} frame={firstFrame} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.land, userSelect: 'none' },
  still: { pointerEvents: 'none' },
});
