import { StyleSheet, View } from 'react-native';
import ReviewScore from '../common/ReviewScore';
import Stars from '../common/Stars';
import { Row, Text } from '../ui';

/** A hotel's name and guests' score, over its stars and where it is. */
export default function CardHeading({ hotel, whereabouts }) {
  return (
    <View>
      <Row spread top>
        <Text testID="card-name" variant="heading" numberOfLines={2}>
          {hotel.name}
        </Text>
        <ReviewScore score={hotel.reviewScore} />
      </Row>
      <View style={styles.whereabouts}>
        <Stars stars={hotel.stars} />
        <Text testID="card-whereabouts" variant="caption" tone="soft">
          {whereabouts}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whereabouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: 2,
  },
});
