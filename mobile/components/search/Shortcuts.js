import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../constants/theme';
import useNearMe from '../../hooks/useNearMe';
import { useRecentSearches } from '../../stores/recents';
import { useSearchFormStore } from '../../stores/searchForm';
import { destinationKey, iconFor } from '../../utils/destinations';
import { List, ListRow, Section } from '../ui';
import NearMeDialog from './NearMeDialog';

/** Destinations that need no typing: Near me, other areas of the chosen city, and recent places. */
export default function Shortcuts({ onChoose, onPickAreas }) {
  const nearMe = useNearMe(onChoose);
  const chosen = useSearchFormStore((state) => state.destination);
  const recent = useRecentSearches()
    .map(({ destination }) => destination)
    .filter(({ kind }) => kind !== 'near');

  return (
    <>
      {(nearMe.offered || chosen?.pickerCityId) && (
        <List>
          {nearMe.offered && (
            <ListRow
              icon="navigate-outline"
              tone="warm"
              label="Near me"
              hint={nearMe.locating ? 'Finding you…' : 'Hotels around where you are now'}
              trailing={
                nearMe.locating ? <ActivityIndicator aria-hidden color={COLORS.link} /> : null
              }
              onPress={nearMe.ask}
            />
          )}
          {chosen?.pickerCityId && (
            <ListRow
              icon="map-outline"
              tone="good"
              label="Change areas"
              hint={chosen.label}
              onPress={() => onPickAreas(chosen)}
            />
          )}
        </List>
      )}
      {recent.length > 0 && (
        <Section title="Recent places">
          <List>
            {recent.map((destination) => (
              <ListRow
                key={destinationKey(destination)}
                icon={`${iconFor(destination.kind)}-outline`}
                label={destination.label}
                onPress={() => onChoose(destination)}
              />
            ))}
          </List>
        </Section>
      )}
      <NearMeDialog {...nearMe.prompt} />
    </>
  );
}
