import { RADIUS } from '../../constants/theme';
import { plural } from '../../utils/words';
import { Button, Column, EmptyState, Skeleton } from '../ui';

function reasonFor({ search, onAnyTerms, onEditStay }) {
  const retry = { title: 'Retry', onPress: search.askAgain };
  if (search.needsDates) {
    return {
      icon: 'calendar-outline',
      title: 'When would you stay?',
      message: search.error?.message ?? 'Pick your dates to compare every room and seller.',
      action: { title: 'Pick dates', onPress: onEditStay },
    };
  }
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
      action: { title: 'Show all offers', onPress: onAnyTerms },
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

/** Stands in for an empty rate table: its outline while sources are asked, then why it is empty. */
export default function NoRates(props) {
  if (props.search.isAsking) {
    return (
      <Column gap="md" accessible role="progressbar" aria-label="Finding rooms">
        <Skeleton width="60%" height={20} />
        <Skeleton height={250} radius={RADIUS.lg} />
        <Skeleton height={180} radius={RADIUS.lg} />
      </Column>
    );
  }
  const { action, ...reason } = reasonFor(props);
  return <EmptyState {...reason}>{action && <Button variant="routine" {...action} />}</EmptyState>;
}
