import { regionOf } from '../constants/device';
import { formatMoney, formatPrice, formatTotal } from './money';

const US = regionOf('en-US', 'US');

test('10000 minor units show with the decimals of their currency', () => {
  expect(formatMoney(10_000, 'JPY', US)).toBe('¥10,000');
  expect(formatMoney(10_000, 'USD', US)).toBe('$100.00');
  expect(formatMoney(10_000, 'KWD', US)).toMatch(/^KWD\s10\.000$/);
});

test.each([
  ['es-MX', 'MX'],
  ['en-US', 'MX'],
  ['en-CA', 'CA'],
  ['fr-CA', 'CA'],
  ['en', 'CA'],
])('dollars are never a bare $ on a %s phone in %s', (locale, country) => {
  expect(formatPrice(100_00, 'USD', regionOf(locale, country))).toContain('US');
});

test('a price at a glance never looks lower than it is', () => {
  expect(formatPrice(486_00, 'EUR')).toBe('€486');
  expect(formatPrice(486_01, 'EUR')).toBe('€487');
});

test('a converted total is marked, and one with no rate keeps its own currency', () => {
  const yen = { total: 16_000, currency: 'JPY' };
  expect(
    formatTotal({ ...yen, shown: { total: 850_00, currency: 'HKD', approximate: true } }),
  ).toBe('≈HK$850');
  expect(formatTotal({ ...yen, shown: null })).toBe('JP¥16,000');
});
