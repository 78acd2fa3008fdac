import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { fetchBigCities } from '../../lib/destinations';
import { destinationInCity } from '../../utils/destinations';
import { Chip, Row, Section } from '../ui';

/** A few of the catalogue's cities that have popular areas, as a start for the undecided. */
export default function BigCities({ onChoose }) {
  const { data: cities } = useQuery({ queryKey: ['bigCities'], queryFn: fetchBigCities });
  if (!cities?.length) return null;
  return (
    <Section title="Explore by area">
      <Row wrap style={styles.chips}>
        {cities.map((city) => (
          <Chip
            key={city.id}
            label={city.name}
            onPress={() => onChoose(destinationInCity(city, []))}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
