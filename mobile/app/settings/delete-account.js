import * as v from 'valibot';
import { Button, FormField, Header, List, ListRow, Notice, Screen } from '../../components/ui';
import useGoBack from '../../hooks/useGoBack';
import useSubmittingForm from '../../hooks/useSubmittingForm';
import { deleteAccount } from '../../stores/account';
import { showToast } from '../../stores/messages';
import { useUser } from '../../stores/session';
import { useUpcomingCount } from '../../stores/trips';
import { plural } from '../../utils/words';

const WORD = 'DELETE';
const schema = v.object({
  word: v.pipe(v.string(), v.trim(), v.toUpperCase(), v.value(WORD, `Type ${WORD} to confirm.`)),
});

const CONSEQUENCES = [
  {
    icon: 'person-remove-outline',
    tone: 'bad',
    label: 'Your sign-in and profile are erased',
    hint: 'Answers, programmes and member numbers too.',
  },
  {
    icon: 'unlink-outline',
    tone: 'bad',
    label: 'Nothing points back to you',
    hint: 'Feedback loses its reply address, and visits to sellers lose your account.',
  },
  {
    icon: 'receipt-outline',
    label: 'Bookings are kept without your details',
    hint: 'For accounting, for 7 years. A payment or refund under way still completes.',
  },
];

export default function DeleteAccountScreen() {
  const goBack = useGoBack('/profile');
  const user = useUser();
  const upcoming = useUpcomingCount();
  const { form, attempt } = useSubmittingForm({
    schema,
    defaultValues: { word: '' },
    async send() {
      await deleteAccount();
      showToast('Your account is deleted');
      goBack();
    },
  });

  const footer = (
    <>
      {attempt.error && <Notice tone="bad" message={attempt.error.message} />}
      <Button
        variant="danger"
        icon="trash-outline"
        title="Delete my account"
        busy={attempt.isPending}
        disabled={!user}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title="Delete account"
          subtitle={user ? 'This cannot be undone' : 'Nobody is signed in'}
          onBack={goBack}
        />
      }
      footer={footer}
    >
      {upcoming > 0 && (
        <Notice
          tone="caution"
          icon="warning-outline"
          title={`You have ${plural(upcoming, 'upcoming stay')}`}
          message="Deleting your account cancels nothing. Note each confirmation code in Trips first: afterwards only the seller can change a booking."
        />
      )}
      <List>
        {CONSEQUENCES.map((row) => (
          <ListRow key={row.label} {...row} />
        ))}
      </List>
      <FormField
        form={form}
        name="word"
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
