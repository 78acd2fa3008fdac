import { MUST_HAVES } from '@roomwren/rules/amenities';
import { AMENITY_LOOKS } from '../../constants/amenities';
import { toggled } from '../../utils/profile';
import ChoiceGrid from './ChoiceGrid';

export default function MustHavesField({ form, compact }) {
  return (
    <form.Field name="amenities">
      {({ state, handleChange }) => (
        <ChoiceGrid
          label="Must-haves"
          role="checkbox"
          compact={compact}
          choices={MUST_HAVES.map((amenity) => ({
            label: AMENITY_LOOKS[amenity].label,
            icon: AMENITY_LOOKS[amenity].icon,
            selected: state.value.includes(amenity),
            onPress: () => handleChange((chosen) => toggled(chosen, amenity)),
          }))}
        />
      )}
    </form.Field>
  );
}
