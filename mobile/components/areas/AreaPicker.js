import { distanceKm } from '@roomwren/rules/geo';
import { LIMITS } from '@roomwren/rules/limits';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import useMapFeatures from '../../hooks/useMapFeatures';
import { showToast } from '../../stores/messages';
import { destinationInCity } from '../../utils/destinations';
import { areaAt, frameOf, partsOf } from '../../utils/map/plane';
import { formatDistance, plural } from '../../utils/words';
import MapCanvas from '../map/MapCanvas';
import { Button, Header, List, ListRow, Screen } from '../ui';

const LEAST_SPAN_KM = 2;

function AreaMap({ city, chosenIds, onToggle }) {
  const frame = frameOf([city, ...city.areas.flatMap(partsOf).flat(2)], LEAST_SPAN_KM);
  const { places } = useMapFeatures(city, Math.ceil(Math.max(frame.widthKm, frame.heightKm)));

  function toggleAt(point) {
    const area = areaAt(city.areas, point);
    if (area) onToggle(area.id);
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        label={`Map of areas in ${city.name}`}
        frame={frame}
        areas={city.areas.map((area) => ({ ...area, chosen: chosenIds.includes(area.id) }))}
        places={places}
        centre={city}
        onPress={toggleAt}
      />
    </View>
  );
}

/**
 * A city's popular areas on a map and in a list: one, several, or none for the whole city.
 * @param {object} props
 * @param {object} props.city As `fetchCityAreas` gives it.
 * @param {string[]} props.initialIds Any that are not this city's areas are ignored.
 * @param {string} props.verb What the main button does with the choice.
 * @param {(destination: import('../../utils/destinations').Destination) => void} props.onDone
 */
export default function AreaPicker({ city, initialIds, verb, onDone }) {
  const [ids, setIds] = useState(initialIds);
  const chosen = city.areas.filter(({ id }) => ids.includes(id));

  function toggle(areaId) {
    if (ids.includes(areaId)) setIds(ids.filter((id) => id !== areaId));
    else if (chosen.length < LIMITS.areas) setIds([...ids, areaId]);
    else showToast(`One search can cover up to ${LIMITS.areas} areas.`, 'bad');
  }

  return (
    <Screen
      scroll={false}
      header={<Header title={`Where in ${city.name}?`} subtitle="Pick one area or several" />}
      footer={
        <Button
          title={`${verb} ${chosen.length ? plural(chosen.length, 'area') : 'the whole city'}`}
          onPress={() => onDone(destinationInCity(city, chosen))}
        />
      }
    >
      <AreaMap city={city} chosenIds={ids} onToggle={toggle} />
      <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
        <List role="group" aria-label="Areas">
          <ListRow
            label="Whole city"
            hint={plural(city.hotelCount, 'hotel')}
            selected={chosen.length === 0}
            onPress={() => setIds([])}
          />
          {city.areas.map((area) => (
            <ListRow
              key={area.id}
              label={area.name}
              hint={`${plural(area.hotelCount, 'hotel')} · ${formatDistance(distanceKm(city, area))} from the centre`}
              selected={ids.includes(area.id)}
              onPress={() => toggle(area.id)}
            />
          ))}
        </List>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1.1, borderBottomWidth: 1, borderColor: COLORS.hairline },
  list: { flex: 1 },
  rows: { padding: SPACE.gutter },
});
