import { StyleSheet } from 'react-native';
import { RADIUS, SHADOWS, SPACE } from '../../constants/theme';
import { useFilterStore } from '../../stores/filters';
import { SORT_LOOKS } from '../../utils/results';
import { plural } from '../../utils/words';
import { Button, Rise } from '../ui';

/** "4 better matches": floats over a list that is holding still, and applies the new order. */
export default function NewOrderPill({ risers, onPress }) {
  const sort = useFilterStore((state) => state.sort);
  return (
    <Rise style={styles.place}>
      <Button
        compact
        testID="new-order"
        variant="routine"
        icon="arrow-up"
        title={risers > 0 ? plural(risers, ...SORT_LOOKS[sort].riser) : 'Update the list'}
        onPress={onPress}
        style={styles.pill}
      />
    </Rise>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', zIndex: 1, top: SPACE.sm, alignSelf: 'center' },
  pill: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill, boxShadow: SHADOWS.float },
});
