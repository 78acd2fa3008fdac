import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** A whole number between `min` and `max`. `label` is the plural of what is counted. */
export default function Stepper({ label, value, min, max, onChange }) {
  return (
    <Row>
      <IconButton
        icon="remove"
        label={`Fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.step}
      />
      <Text variant="title" centred aria-live="polite" style={styles.value}>
        {String(value)}
      </Text>
      <IconButton
        icon="add"
        label={`More ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.step}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { borderWidth: 1, borderColor: COLORS.edge },
  value: { minWidth: 28 },
});
