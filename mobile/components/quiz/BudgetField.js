import { budgetBands } from '@roomwren/rules/budget';
import { useStore } from '@tanstack/react-form';
import { useProfile } from '../../stores/profile';
import { useReferenceStore } from '../../stores/reference';
import { budgetAsTyped, formatBudget } from '../../utils/profile';
import { Column, FormField, Row } from '../ui';
import ChoiceGrid from './ChoiceGrid';

const BAND_NAMES = ['Simple', 'Comfortable', 'Upscale', 'Luxury'];
const EDGES = { budgetMin: 'From', budgetMax: 'Up to' };

/** The budget a night: ready bands, and two boxes that show the band or take a range of one's own. */
export default function BudgetField({ form, compact }) {
  const { currency } = useProfile();
  const rates = useReferenceStore((state) => state.exchangeRates);
  const typed = useStore(form.store, (state) => state.values.budget);

  const choices = budgetBands(currency, rates).map((band, index) => {
    const edges = budgetAsTyped(band, currency);
    return {
      label: formatBudget(band, currency),
      hint: BAND_NAMES[index],
      selected: edges.budgetMin === typed.budgetMin && edges.budgetMax === typed.budgetMax,
      onPress: () =>
        Object.keys(EDGES).forEach((edge) => form.setFieldValue(`budget.${edge}`, edges[edge])),
    };
  });

  return (
    <Column gap={compact ? 'sm' : 'lg'}>
      {choices.length > 0 && (
        <ChoiceGrid label="Budget a night" role="radio" choices={choices} compact={compact} />
      )}
      <Row top gap="md">
        {Object.entries(EDGES).map(([edge, label]) => (
          <Column fill key={edge}>
            <FormField
              form={form}
              name={`budget.${edge}`}
              label={`${label} (${currency})`}
              placeholder="Any"
              inputMode="decimal"
              maxLength={24}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
