/** The cards that the fake gateway knows. It declines every other, so no real card is accepted. */
export const TEST_CARDS = {
  approved: { number: '4242 4242 4242 4242', label: 'Approves' },
  declined: { number: '4000 0000 0000 0002', label: 'Declines' },
  uncapturable: { number: '4000 0000 0000 0341', label: 'Fails later' },
};

const digitsOf = (text) => text.replace(/\D/g, '');

/** @returns {keyof typeof TEST_CARDS} How the card with this number behaves. */
export const cardKind = (number) =>
  Object.keys(TEST_CARDS).find((kind) => digitsOf(TEST_CARDS[kind].number) === digitsOf(number)) ??
  'declined';
