import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAP_COLORS } from '../../constants/map';
import { RADIUS, SPACE } from '../../constants/theme';
import useMapFeatures from '../../hooks/useMapFeatures';
import { cheapestFirst, updatePins } from '../../utils/map/pins';
import { frameOf } from '../../utils/map/plane';
import { Column, Rise } from '../ui';
import Label from './Label';
import MapCanvas from './MapCanvas';
import SpotPager from './SpotPager';

const LEAST_SPAN_KM = 1;
const LEAST_FEATURES_KM = 10;
// The first view leaves out the furthest hotels, which would shrink the rest into one cluster.
const FRAMED = { share: 0.7, atLeast: 20, atMost: 400 };

function openingFrame({ type, centres }, rows) {
  const hotels = rows.map(({ hotel }) => hotel).sort((a, b) => a.distanceKm - b.distanceKm);
  const count = Math.min(FRAMED.atMost, Math.max(FRAMED.atLeast, hotels.length * FRAMED.share));
  const framed = type === 'areas' ? hotels : hotels.slice(0, count);
  return frameOf([...centres, ...framed], LEAST_SPAN_KM);
}

function marksOf({ type, name, centres: [centre] }) {
  if (type === 'areas') return [];
  if (type === 'near') return [{ ...centre, name: 'You', icon: 'person', tone: 'link' }];
  return [
    { ...centre, name: type === 'city' ? `${name} centre` : name, icon: 'star', tone: 'link' },
  ];
}

function usePins(rows) {
  const [held, setHeld] = useState(() => ({ rows, pins: updatePins([], rows) }));
  if (held.rows !== rows) setHeld({ rows, pins: updatePins(held.pins, rows) });
  return held.pins;
}

/**
 * The results as price pins. It fills its parent.
 * @param {object} props
 * @param {import('@roomwren/rules/results').Row[]} props.rows
 * @param {object} props.destination As the search describes it.
 * @param {(row: object) => import('react').ReactNode} props.renderPreview The chosen hotel's card.
 */
export default function ResultsMap({ rows, destination, renderPreview }) {
  const { bottom } = useSafeAreaInsets();
  const pins = usePins(rows);
  const [centre] = destination.centres;
  const features = useMapFeatures(centre, Math.max(LEAST_FEATURES_KM, destination.radiusKm));
  const [choice, setChoice] = useState(null);

  const searched = destination.areas.map(({ id }) => id);
  const areas = features.areas
    .map((area) => ({ ...area, chosen: searched.includes(area.id) }))
    .sort((a, b) => b.chosen - a.chosen);

  // A filter may since have taken some of the spot's hotels away.
  const spot = choice?.ids.flatMap((id) => rows.find(({ hotel }) => hotel.id === id) ?? []) ?? [];
  const shown = spot.find(({ hotel }) => hotel.id === choice.id) ?? spot[0];

  function toggle(pressed) {
    const ids = cheapestFirst(pressed).map(({ id }) => id);
    setChoice(ids.includes(shown?.hotel.id) ? null : { ids });
  }

  return (
    <Column fill testID="results-map">
      <MapCanvas
        // Framed afresh for a new place and for its first prices, and never after.
        key={JSON.stringify([destination.centres, rows.length > 0])}
        label="Map of hotels"
        frame={openingFrame(destination, rows)}
        areas={areas}
        places={features.places}
        marks={marksOf(destination)}
        centre={destination.centres.length === 1 ? centre : undefined}
        pins={pins}
        chosenId={shown?.hotel.id}
        onChoose={toggle}
        onPress={() => setChoice(null)}
      />
      {pins.some(({ matches }) => matches) && (
        <Column aria-hidden style={styles.legend}>
          <Label icon="sparkles" text="Matches you" tone="good" />
        </Column>
      )}
      {shown && (
        <Rise testID="map-preview" style={[styles.preview, { bottom: bottom + SPACE.md }]}>
          {spot.length > 1 && (
            <SpotPager
              index={spot.indexOf(shown)}
              count={spot.length}
              onChange={(index) => setChoice({ ...choice, id: spot[index].hotel.id })}
            />
          )}
          {renderPreview(shown)}
        </Rise>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: MAP_COLORS.land,
    pointerEvents: 'none',
  },
  preview: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
