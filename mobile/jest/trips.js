/** A confirmed booking as the server sends it. */
export const bookingWith = (changes) => ({
  id: 'booking',
  status: 'confirmed',
  step: 'booked',
  settled: true,
  isTrip: true,
  hotel: { id: '1', name: 'Hotel Kagero', timeZone: 'Asia/Tokyo' },
  seller: { id: 'seller', name: 'Seller' },
  stay: { checkIn: '2027-10-27', checkOut: '2027-10-29', rooms: 1, guests: 2 },
  offer: {
    room: 'Twin Room',
    currency: 'USD',
    total: 13_800,
    dueAtHotel: 0,
    cancelUntil: '2027-10-26T00:00+09:00',
  },
  amount: 13_800,
  currency: 'USD',
  confirmationCode: 'K7Q4-92MD',
  createdAt: '2027-10-01T10:00:00+00:00',
  ...changes,
});
