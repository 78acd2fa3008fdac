import { StyleSheet } from 'react-native';
import { formatTotal } from '../../utils/money';
import { Button, Column, Row, Skeleton, Text } from '../ui';

function nextStep({ search, table, onSeeRooms, onEditStay }) {
  if (search.needsDates) return { title: 'Choose dates', onPress: onEditStay };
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
  const { search, table } = props;
  const offer = table.first?.offer;
  return (
    <Row wrap gap="md" testID="hotel-footer">
      {offer && (
        <Column accessible style={styles.price}>
          <Text variant="title">{formatTotal(offer)}</Text>
          <Text variant="caption" tone="soft">{`total · ${offer.source.name}`}</Text>
        </Column>
      )}
      {!offer && search.isAsking && (
        <Column gap="xs" style={styles.price}>
          <Skeleton width={72} height={24} />
          <Skeleton width={104} height={12} />
        </Column>
      )}
      <Button {...nextStep(props)} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1 },
});
