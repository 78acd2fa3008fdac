import { LIMITS } from '@roomwren/rules/limits';
import { plural } from '../../utils/words';
import { List, ListRow, Stepper } from '../ui';

/** Steppers for the rooms, and for the guests in each. `onChange` gets the one that changed. */
export default function PartyPicker({ party, onChange }) {
  const stepper = (name, max) => (
    <Stepper
      label={name}
      value={party[name]}
      min={1}
      max={max}
      onChange={(count) => onChange({ [name]: count })}
    />
  );
  return (
    <List>
      <ListRow
        label="Rooms"
        hint={`Up to ${LIMITS.rooms}`}
        trailing={stepper('rooms', LIMITS.rooms)}
      />
      <ListRow
        label="Guests a room"
        hint={`${plural(party.rooms * party.guests, 'guest')} in all`}
        trailing={stepper('guests', LIMITS.guestsPerRoom)}
      />
    </List>
  );
}
