import { isCurrency } from '@roomwren/rules/money';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM', 'PR'];

/** What a language tag and a region imply for prices and distances. */
export function regionOf(locale, country) {
  const currency = countryToCurrency[country];
  return {
    locale,
    country,
    currency: isCurrency(currency) ? currency : 'USD',
    usesMiles: MILE_REGIONS.includes(country),
  };
}

const [{ languageTag, regionCode }] = getLocales();

/** This device's region and time zone, as they were at launch. */
export const DEVICE = {
  ...regionOf(languageTag, regionCode),
  timeZone: getCalendars()[0].timeZone ?? 'UTC',
};
