import useOnline from '../../hooks/useOnline';
import { destinationOf, groupSuggestions, iconFor, whereabouts } from '../../utils/destinations';
import { Button, EmptyState, List, ListRow, Section } from '../ui';
import RowSkeletons from './RowSkeletons';

/**
 * What the typed text may mean, grouped as City, Popular area and Place.
 * @param {{ suggestions: ReturnType<import('../../hooks/useSuggestions').default> }} props
 */
export default function Suggestions({ suggestions, onChoose, onClear }) {
  const { results, current, error, retry } = suggestions;
  const online = useOnline();
  const startAgain = <Button title="Start again" variant="outline" onPress={onClear} />;

  if (!online && !current) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title="You're offline"
        message="Suggestions will appear as soon as you're connected."
      >
        {startAgain}
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState icon="alert" tone="bad" title="Suggestions didn't load" message={error.message}>
        <Button title="Retry" onPress={retry} />
      </EmptyState>
    );
  }
  if (current && results.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Nowhere by that name"
        message="Check the spelling, or try a city or an airport nearby."
      >
        {startAgain}
      </EmptyState>
    );
  }
  if (!results?.length) return <RowSkeletons label="Finding places" />;

  return groupSuggestions(results).map((group) => (
    <Section key={group.title} title={group.title} role="group" aria-label={group.title}>
      <List>
        {group.results.map((result) => (
          <ListRow
            key={result.id}
            testID="suggestion"
            icon={`${iconFor(result.kind ?? result.type)}-outline`}
            tone={result === results[0] ? 'warm' : 'link'}
            label={result.name}
            hint={whereabouts(result)}
            onPress={() => onChoose(destinationOf(result))}
          />
        ))}
      </List>
    </Section>
  ));
}
