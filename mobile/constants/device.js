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

/** The device's region settings, read once at launch. */
export const DEVICE = regionOf(languageTag, regionCode);

/** Returns the device's current IANA time zone. Not cached, because it changes as the user travels. */
export const getDeviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
