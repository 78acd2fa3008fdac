import { fireEvent, render, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { bookingWith } from '../../jest/trips';
import { payWords, standingOf } from '../../utils/bookingWords';
import HandoffCard from './HandoffCard';
import Ticket from './Ticket';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

const booking = bookingWith();
const inLosAngeles = (time) => Date.parse(`2027-10-25T${time}-07:00`);

test("a Tokyo deadline shows in the hotel's time and the phone's", () => {
  const { rerender } = render(<Ticket booking={booking} now={inLosAngeles('07:59')} />);
  expect(screen.getByText('Free cancellation to')).toBeOnTheScreen();
  expect(screen.getByText('26 Oct, 00:00 hotel time')).toBeOnTheScreen();
  expect(screen.getByText('25 Oct, 08:00 your time')).toBeOnTheScreen();

  rerender(<Ticket booking={booking} now={inLosAngeles('08:00')} />);
  expect(screen.getByText('Non-refundable since')).toBeOnTheScreen();
});

describe('a failed booking whose payment could not be voided', () => {
  const failedBooking = bookingWith({
    status: 'failed',
    step: 'released',
    failure: 'refused',
    needsSupport: 'hold_not_released',
  });

  test('has a status message that mentions the hold', () => {
    expect(standingOf(failedBooking).message).toBe(
      'The seller turned this booking down. An amount may still be held on your card. Our team has been told.',
    );
  });

  test('shows the held amount on its ticket', () => {
    render(<Ticket booking={failedBooking} now={inLosAngeles('07:59')} />);
    expect(screen.getByText('Still to release')).toBeOnTheScreen();
    expect(screen.getByText('$138.00')).toBeOnTheScreen();
  });
});

test('the last button says non-refundable once the deadline has passed', () => {
  expect(payWords(booking.offer, inLosAngeles('07:59'))).toBe('Pay $138.00');
  expect(payWords(booking.offer, inLosAngeles('08:00'))).toBe('Pay $138.00 · non-refundable');
});

test("a hand-off opens the seller's page in the in-app browser", () => {
  const offer = { ...booking.offer, deepLink: 'https://seller.example.com/offer' };
  render(<HandoffCard handoff={{ ...booking, offer }} />);
  fireEvent.press(screen.getByRole('button'));
  expect(openBrowserAsync).toHaveBeenCalledWith(offer.deepLink, expect.anything());
  expect(screen.queryByText(/confirmed/i)).toBeNull();
});
