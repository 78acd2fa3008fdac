/** The quiz answers behind most of the pictures. */
export const LOYAL_TRAVELLER = {
  purpose: 'leisure',
  budgetMin: 100_00,
  budgetMax: 200_00,
  amenities: ['wifi', 'gym', 'breakfast'],
  loyaltyProgramIds: ['all-accor', 'marriott-bonvoy'],
  memberNumbers: { 'all-accor': '3081031234567890' },
};

/** Someone whose totals run to ten digits. */
export const RUPIAH_TRAVELLER = { currency: 'IDR', budgetMax: 5_000_000_00, amenities: ['pool'] };
