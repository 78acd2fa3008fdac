import { StyleSheet } from 'react-native';
import { formatTotal } from '../../utils/money';
import { Button, Column, Row, Skeleton, Text } from '../ui';

function nextStep({ search, table, noRates, onSeeRooms }) {
  if (noRates) return noRates.action;
  if (search.needsRefresh) return { title: 'Refresh prices', onPress: search.askAgain };
  return {
    title: table.isUnsorted ? 'See new offers' : 'See rooms',
    onPress() {
      table.sort();
      onSeeRooms();
    },
  };
}

/** The hotel's lowest total, and the one thing to do next. */
export default function HotelFooter(props) {
  const { table, noRates } = props;
  const offer = !noRates && table.first?.offer;
  const step = nextStep(props);
  return (
    <Row wrap gap="md" testID="hotel-footer">
      {offer && (
        <Column accessible style={styles.price}>
          <Text variant="title">{formatTotal(offer)}</Text>
          <Text variant="caption" tone="soft">{`total · ${offer.source.name}`}</Text>
        </Column>
      )}
      {noRates && (
        <Text variant="bodyStrong" style={styles.reason}>
          {noRates.title}
        </Text>
      )}
      {!offer && props.search.isAsking && (
        <Column gap="xs" style={styles.price}>
          <Skeleton width={72} height={24} />
          <Skeleton width={104} height={12} />
        </Column>
      )}
      {step && <Button {...step} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, maxWidth: '100%' },
  reason: { flexGrow: 1, flexBasis: 100 },
  action: { flexGrow: 1 },
});
