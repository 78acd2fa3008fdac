import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card, Column, Photo } from '../ui';
import StatusTag from './StatusTag';

/** A card under the hotel's picture, which carries the booking's status. */
export default function BookingCover({ booking, children, ...rest }) {
  return (
    <Card flush {...rest}>
      <Photo uri={booking.hotel.photoUrl} style={styles.photo}>
        <StatusTag booking={booking} solid style={styles.status} />
      </Photo>
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 124 },
  status: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  body: { padding: SPACE.card },
});
