import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS, SPACE } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import { feelSuccess } from '../../lib/haptics';
import { announce } from '../../stores/messages';
import Ticket from '../trips/Ticket';
import { Button, Icon, Rise, Screen, Text } from '../ui';

export default function Confirmation({ booking }) {
  const router = useRouter();
  const now = useNow();
  const { city } = booking.hotel;
  useEffect(() => {
    feelSuccess();
    announce('Your booking is confirmed.');
  }, []);

  return (
    <Screen footer={<Button title="View in Trips" onPress={() => router.dismissTo('/trips')} />}>
      <Rise style={styles.head}>
        <View style={styles.tick}>
          <Icon name="checkmark" size={42} tone="deepest" />
        </View>
        <Text variant="display" level={1} centred>
          {city ? "You're going to " : 'Your room is '}
          <Text tone="warm">{city ?? 'booked'}</Text>
        </Text>
        <Text variant="small" tone="soft" centred>
          This booking is in Trips, even offline.
        </Text>
      </Rise>
      <Rise delay={120}>
        <Ticket booking={booking} now={now} />
      </Rise>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: SPACE.xs },
  tick: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACE.xxl,
    marginBottom: SPACE.xl - SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.good,
    boxShadow: `0 0 0 ${SPACE.md}px ${faded(COLORS.good, 0.14)}`,
  },
});
