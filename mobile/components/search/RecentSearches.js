import { stayProblem } from '@roomwren/rules/stay';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import { forgetSearches, useRecentSearches } from '../../stores/recents';
import { formatDates } from '../../utils/dates';
import { destinationKey } from '../../utils/destinations';
import { formatParty } from '../../utils/words';
import { Button, List, ListRow, Section } from '../ui';

const PROMISES = [
  {
    icon: 'pricetags-outline',
    tone: 'warm',
    label: 'The whole price',
    hint: 'Taxes and fees at the hotel are always counted',
  },
  {
    icon: 'sparkles-outline',
    tone: 'good',
    label: 'Ranked for you',
    hint: 'No seller can pay for a higher place',
  },
];

/** The traveller's last searches or, before the first, what to expect from one. */
export default function RecentSearches({ onChoose }) {
  const searches = useRecentSearches();
  const now = new Date(useNow());

  if (searches.length === 0) {
    return (
      <Section title="Why Roomwren">
        <List>
          {PROMISES.map((promise) => (
            <ListRow key={promise.label} {...promise} />
          ))}
        </List>
      </Section>
    );
  }

  const clear = (
    <Button
      title="Clear"
      aria-label="Clear recent searches"
      variant="link"
      onPress={forgetSearches}
      style={styles.clear}
    />
  );
  return (
    <Section title="Recent searches" action={clear}>
      <List testID="recent-searches">
        {searches.map(({ destination, stay }) => {
          const passed = stayProblem(stay, destination.timeZone, now);
          return (
            <ListRow
              key={destinationKey(destination)}
              icon={passed ? 'calendar-outline' : 'time-outline'}
              label={destination.kind === 'near' ? 'Near where you were' : destination.label}
              hint={`${passed ? 'Choose new dates' : formatDates(stay)} · ${formatParty(stay)}`}
              onPress={() => onChoose({ destination, stay })}
            />
          );
        })}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -SPACE.md } });
