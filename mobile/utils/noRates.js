import { plural } from './words';

/**
 * Why a hotel's rate table is empty, and the way on. Null while it has rates, or may yet get some.
 * @returns {{ icon: string, tone?: string, title: string, message: string, action?: object } | null}
 */
export function whyNoRates({ search, table, onEditStay }) {
  const retry = { title: 'Retry', onPress: search.askAgain };
  if (search.needsDates) {
    return {
      icon: 'calendar-outline',
      title: search.error ? "These dates won't work" : 'When would you stay?',
      message: search.error?.message ?? 'Pick your dates to compare every room and seller.',
      action: { title: 'Choose dates', onPress: onEditStay },
    };
  }
  if (table.shown.length > 0 || search.isAsking) return null;
  if (search.isOffline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'caution',
      title: "You're offline",
      message: "Prices will appear as soon as you're connected.",
    };
  }
  if (search.error) {
    const { message } = search.error;
    return { icon: 'alert', tone: 'bad', title: "Prices didn't load", message, action: retry };
  }
  if (search.offers.length > 0) {
    return {
      icon: 'options-outline',
      title: 'No offers on these terms',
      message: `This hotel has ${plural(search.offers.length, 'offer')} on other terms.`,
      action: { title: 'Show all offers', onPress: () => table.changeTerms({}) },
    };
  }
  if (search.progress.unavailable > 0) {
    return {
      icon: 'bed-outline',
      tone: 'caution',
      title: 'No rooms found yet',
      message: `${plural(search.progress.unavailable, 'source')} didn't answer, and the others have none.`,
      action: retry,
    };
  }
  return {
    icon: 'bed-outline',
    title: 'Sold out on these dates',
    message: 'None of our sources has a room here for this stay.',
    action: { title: 'Try other dates', onPress: onEditStay },
  };
}
