import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Tag } from '../ui';

// Room for the longest state, so that a new offer never changes how the row wraps.
const STATE_WIDTH = 126;

/** The tags for what is always true of a hotel, then the one that changes with its offer. */
export default function CardTags({ facts, state, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap style={styles.tags}>
      {children}
      {facts.map((fact) => (
        <Tag key={fact.label} {...fact} />
      ))}
      <Row style={[styles.state, { width: STATE_WIDTH * fontScale }]}>
        <Tag {...state} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 6, marginBottom: 2 },
  state: { flexGrow: 1, flexShrink: 1 },
});
