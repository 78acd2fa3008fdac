import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { Column, Photo, Row, Text } from '../ui';

/** A hotel's thumbnail and name, over a `caption` and any `children`. */
export default function HotelLine({ hotel, caption, trailing, children }) {
  return (
    <Row gap="md">
      <Photo uri={hotel.photoUrl} style={styles.photo} />
      <Column fill style={styles.words}>
        <Text variant="heading">{hotel.name}</Text>
        {caption ? (
          <Text variant="caption" tone="soft">
            {caption}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 68, height: 68, borderRadius: RADIUS.md },
  words: { gap: 3 },
});
