import AsyncStorage from '@react-native-async-storage/async-storage';
import { bookingWith } from '../jest/trips';
import { beginCheckout, keepForm, useCheckoutStore } from './checkout';
import { toggleTip } from './tips';
import { rememberBooking } from './trips';
import { forgetAccountTrips } from './tripSync';

const { hotel, seller, stay, offer } = bookingWith();
const TRIP = { rateId: 'rate', hotel, seller, stay, offer };
const request = () => useCheckoutStore.getState().draft.specialRequest;

test('another offer at the same hotel keeps what was typed, after the tips as they now stand', () => {
  toggleTip(hotel.id, { kind: 'request', roomLabel: 'room 501' });
  beginCheckout(TRIP);
  keepForm({ guest: {}, specialRequest: `${request()} We arrive late.` });

  toggleTip(hotel.id, { kind: 'avoid', roomLabel: 'room 109' });
  beginCheckout({ ...TRIP, rateId: 'another' });
  expect(request()).toBe(
    'If possible, I would like room 501. Please avoid room 109. We arrive late.',
  );

  beginCheckout({ ...TRIP, hotel: { ...hotel, id: '2' } });
  expect(request()).toBe('');
});

test('the guest is remembered for next time, until the account leaves the device', async () => {
  const saved = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  beginCheckout(TRIP);
  keepForm({ guest: { lastName: 'Quillfeather' } });
  rememberBooking(bookingWith());
  beginCheckout({ ...TRIP, hotel: { ...hotel, id: '3' } });
  expect(await saved()).toMatch(/(?=.*Quillfeather)(?=.*K7Q4-92MD)/);

  forgetAccountTrips();
  expect(await saved()).not.toMatch(/Quillfeather|K7Q4-92MD|Kagero/);
});
