import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { fetchBigCities } from '../../lib/destinations';
import { destinationInCity } from '../../utils/destinations';
import { Card, Row, Section, Text } from '../ui';

/** A few of the catalogue's cities that have popular areas, as a start for the undecided. */
export default function BigCities({ onChoose }) {
  const { data: cities } = useQuery({ queryKey: ['bigCities'], queryFn: fetchBigCities });
  if (!cities?.length) return null;
  return (
    <Section title="Explore by area">
      <Row wrap style={styles.grid}>
        {cities.map((city) => (
          <Card
            key={city.id}
            gap="xs"
            onPress={() => onChoose(destinationInCity(city, []))}
            style={styles.city}
          >
            <Text variant="heading">{city.name}</Text>
            <Text variant="caption" tone="soft" numberOfLines={2}>
              {city.areaNames.join(', ')}
            </Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  city: { flexGrow: 1, flexBasis: '45%' },
});
