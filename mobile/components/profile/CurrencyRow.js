import { currencyName } from '@roomwren/rules/money';
import { hasBudget, inCurrency } from '@roomwren/rules/profile';
import { useState } from 'react';
import useAnswersForm from '../../hooks/useAnswersForm';
import { changeProfile, useProfile } from '../../stores/profile';
import { useReferenceStore } from '../../stores/reference';
import { findCurrencies } from '../../utils/currencies';
import BudgetField from '../quiz/BudgetField';
import { Button, Field, List, ListRow, Notice, Sheet } from '../ui';

function CurrencyList({ current, onChoose }) {
  const rates = useReferenceStore((state) => state.exchangeRates);
  const [query, setQuery] = useState('');
  const found = findCurrencies(query, { current, rates });
  return (
    <>
      <Field
        hideLabel
        label="Search currencies"
        icon="search"
        placeholder="Name or code"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 ? (
        <Notice
          icon="search"
          title="No currency by that name"
          message="Try its code, such as JPY."
        />
      ) : (
        <List role="radiogroup" aria-label="Currency">
          {found.map((code) => (
            <ListRow
              key={code}
              role="radio"
              label={currencyName(code)}
              hint={code}
              selected={code === current}
              onPress={() => onChoose(code, rates)}
            />
          ))}
        </List>
      )}
    </>
  );
}

function BudgetAgain({ currency, onDone }) {
  const form = useAnswersForm(onDone);
  return (
    <>
      <Notice
        message={`We have no exchange rate to convert your budget to ${currency}. What should it be?`}
      />
      <BudgetField form={form} />
      <Button title="Done" onPress={() => form.handleSubmit()} />
    </>
  );
}

/** The currency of all prices. Changing it converts the budget or, failing that, asks for it. */
export default function CurrencyRow() {
  const profile = useProfile();
  const [open, setOpen] = useState(false);
  const [needsBudget, setNeedsBudget] = useState(false);
  const close = () => setOpen(false);

  function begin() {
    setNeedsBudget(false);
    setOpen(true);
  }
  function choose(currency, rates) {
    const converted = inCurrency(profile, currency, rates);
    changeProfile(converted);
    if (hasBudget(profile) && !hasBudget(converted)) setNeedsBudget(true);
    else close();
  }

  return (
    <>
      <ListRow
        icon="cash-outline"
        tone="good"
        label="Currency"
        hint={`${currencyName(profile.currency)} (${profile.currency})`}
        onPress={begin}
      />
      <Sheet
        tall={!needsBudget}
        open={open}
        onClose={close}
        title={needsBudget ? 'Budget a night' : 'Currency'}
      >
        {needsBudget ? (
          <BudgetAgain currency={profile.currency} onDone={close} />
        ) : (
          <CurrencyList current={profile.currency} onChoose={choose} />
        )}
      </Sheet>
    </>
  );
}
