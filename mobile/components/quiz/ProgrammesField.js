import { useState } from 'react';
import { RADIUS } from '../../constants/theme';
import { refreshReference, useReferenceStore } from '../../stores/reference';
import { findProgrammes, toggled } from '../../utils/profile';
import { Column, Field, List, ListRow, Notice, Skeleton } from '../ui';

const BRANDS_SHOWN = 3;

function Programmes({ query, chosen, onToggle }) {
  const { programmes, error } = useReferenceStore();
  // Those chosen before come first, but a row never moves for being ticked.
  const [chosenBefore] = useState(chosen);

  if (programmes.length === 0) {
    return error ? (
      <Notice
        tone="bad"
        title="The programmes didn't load"
        message={error.message}
        action={{ title: 'Retry', onPress: refreshReference }}
      />
    ) : (
      [0, 1, 2, 3].map((row) => <Skeleton key={row} height={56} radius={RADIUS.lg} />)
    );
  }

  const found = findProgrammes(programmes, query).sort(
    (a, b) => chosenBefore.includes(b.id) - chosenBefore.includes(a.id),
  );
  if (found.length === 0) {
    return (
      <Notice
        icon="search"
        title="No programme by that name"
        message="Try the name on the hotel's door, such as Novotel."
      />
    );
  }
  return (
    <List role="group" aria-label="Loyalty programmes">
      {found.map(({ id, name, brands }) => (
        <ListRow
          key={id}
          label={name}
          hint={brands.slice(0, BRANDS_SHOWN).join(' · ')}
          selected={chosen.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </List>
  );
}

/** Loyalty programmes, searchable by programme, chain or brand. */
export default function ProgrammesField({ form }) {
  const [query, setQuery] = useState('');
  return (
    <Column gap="md">
      <Field
        hideLabel
        label="Search programmes"
        icon="search"
        placeholder="Programme, chain or brand"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <form.Field name="loyaltyProgramIds">
        {({ state, handleChange }) => (
          <Programmes
            query={query}
            chosen={state.value}
            onToggle={(id) => handleChange((chosen) => toggled(chosen, id))}
          />
        )}
      </form.Field>
    </Column>
  );
}
