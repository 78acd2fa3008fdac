import { activeFilters } from '@roomwren/rules/filters';
import { hasAnswers } from '@roomwren/rules/profile';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFilterStore } from '../../stores/filters';
import { useProfile } from '../../stores/profile';
import { SORT_LOOKS } from '../../utils/results';
import { Chip } from '../ui';
import QuickFilters from './QuickFilters';

/** The scrollable chip row: `leading`, the sheet buttons, the quick filters, then `children`. */
export default function ChoiceBar({ onSheet, leading, children }) {
  const { sort, filters } = useFilterStore();
  const profile = useProfile();
  const filterCount = activeFilters(filters).length;
  const order = SORT_LOOKS[sort].label;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {leading}
      <Chip
        icon="swap-vertical"
        label={order}
        aria-label={`Sort by: ${order}`}
        onPress={() => onSheet('sort')}
      />
      <Chip
        icon="options-outline"
        label={filterCount ? `Filters · ${filterCount}` : 'Filters'}
        onPress={() => onSheet('filters')}
      />
      {hasAnswers(profile) && (
        <Chip icon="sparkles-outline" label="Tune" onPress={() => onSheet('tune')} />
      )}
      <QuickFilters />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingTop: 6, paddingHorizontal: SPACE.gutter },
});
