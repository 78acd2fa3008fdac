import { AMENITIES } from '@roomwren/rules/amenities';
import { NO_FILTERS } from '@roomwren/rules/filters';
import { StyleSheet, View } from 'react-native';
import { AMENITY_LOOKS } from '../../constants/amenities';
import { SPACE } from '../../constants/theme';
import { changeFilters, useFilterStore } from '../../stores/filters';
import { toggled } from '../../utils/profile';
import { FILTER_LABELS } from '../../utils/results';
import { plural } from '../../utils/words';
import { Button, Chip, Field, Row, Section, Sheet } from '../ui';
import PriceFilter from './PriceFilter';
import QuickFilters from './QuickFilters';

const STAR_CLASSES = [1, 2, 3, 4, 5];

const Chips = ({ title, children }) => (
  <Section title={title}>
    <View style={styles.chips}>{children}</View>
  </Section>
);

/** Every filter. Each applies as it changes, and the button counts what is left. */
export default function FilterSheet({ open, onClose, rows, currency }) {
  const filters = useFilterStore((state) => state.filters);
  const count = rows.shown.length;

  function getChipProps(field, value) {
    return {
      selected: filters[field].includes(value),
      onPress: () => changeFilters({ [field]: toggled(filters[field], value) }),
    };
  }

  const footer = (
    <Row gap="lg">
      <Button variant="link" title="Clear all" onPress={() => changeFilters(NO_FILTERS)} />
      <Button
        aria-live="polite"
        title={count > 0 ? `Show ${plural(count, 'hotel')}` : 'No hotel fits'}
        variant={count > 0 ? 'main' : 'outline'}
        onPress={onClose}
        style={styles.show}
      />
    </Row>
  );

  return (
    <Sheet tall open={open} title="Filters" footer={footer} onClose={onClose}>
      <PriceFilter rows={rows.ranked} filters={filters} currency={currency} />
      <Chips title="Show only">
        <QuickFilters />
      </Chips>
      <Chips title={FILTER_LABELS.stars}>
        {STAR_CLASSES.map((stars) => (
          <Chip
            key={stars}
            icon="star"
            label={String(stars)}
            aria-label={plural(stars, 'star')}
            {...getChipProps('stars', stars)}
          />
        ))}
      </Chips>
      <Chips title={FILTER_LABELS.amenities}>
        {AMENITIES.map((amenity) => (
          <Chip
            key={amenity}
            icon={AMENITY_LOOKS[amenity].icon}
            label={AMENITY_LOOKS[amenity].label}
            {...getChipProps('amenities', amenity)}
          />
        ))}
      </Chips>
      <Section title={FILTER_LABELS.name}>
        <Field
          hideLabel
          label={FILTER_LABELS.name}
          icon="search"
          placeholder="Any part of the name"
          autoCorrect={false}
          returnKeyType="done"
          value={filters.name}
          onChangeText={(name) => changeFilters({ name })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  show: { flex: 1 },
});
