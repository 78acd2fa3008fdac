import { STAY_MESSAGES } from '@roomwren/rules/stay';
import { repeatSearch } from '../../stores/search';
import DeadEnd from './DeadEnd';

const TITLES = {
  all_sources_failed: "We couldn't get any prices",
  no_sources: 'No sources to ask',
  rate_limited: 'One moment',
};

/** A search that failed before it found anything, with the way on that suits the cause. */
export default function SearchProblem({ error: { status, code, message }, onChangeStay }) {
  if (code in STAY_MESSAGES) {
    return (
      <DeadEnd
        icon="calendar-outline"
        title={code === 'check_in_past' ? 'These dates have passed' : "These dates won't work"}
        message={message}
        action={{ title: 'Choose dates', onPress: onChangeStay }}
      />
    );
  }
  // Asking again for a place that the server has refused would only be refused again.
  if ([400, 404].includes(status) && code !== 'search_expired') {
    return <DeadEnd icon="location-outline" title="We can't find that place" message={message} />;
  }
  return (
    <DeadEnd
      icon="alert-circle-outline"
      tone="bad"
      title={TITLES[code] ?? "The search didn't finish"}
      message={message}
      action={{ title: 'Retry', icon: 'refresh', onPress: repeatSearch }}
    />
  );
}
