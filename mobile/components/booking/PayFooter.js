import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import useOnline from '../../hooks/useOnline';
import { forgetAccount } from '../../stores/account';
import { beginCheckout, useCheckoutStore } from '../../stores/checkout';
import { payWords, getProblemNotice } from '../../utils/bookingWords';
import { offersRoute } from '../../utils/trips';
import { Button, Icon, Notice, Row, Text } from '../ui';

/** Why the last try ended, if it did, and the way on: to pay, or to somewhere more useful. */
export default function PayFooter({ draft, now, onPay }) {
  const router = useRouter();
  const online = useOnline();
  const { phase, problem } = useCheckoutStore();
  const notice = problem && getProblemNotice(problem);
  // With an offer in hand and nobody signed in, the route leads to Sign-in and back.
  const signInAgain = () => {
    forgetAccount();
    beginCheckout({ ...draft, memberNumber: undefined });
  };
  const actions = {
    signIn: { title: 'Sign in again', onPress: signInAgain },
    offers: { title: 'See other offers', onPress: () => router.dismissTo(offersRoute(draft)) },
    trips: { title: 'View in Trips', onPress: () => router.dismissTo('/trips') },
    pay: { title: payWords(draft.offer, now), onPress: onPay, disabled: !online },
  };

  return (
    <>
      {notice && <Notice tone={notice.tone} title={notice.title} message={notice.message} />}
      <Button busy={phase !== 'editing'} {...actions[notice?.next ?? 'pay']} />
      {!notice && (
        <Row gap="xs" style={styles.note}>
          <Icon name={online ? 'lock-closed' : 'cloud-offline'} size={12} tone="soft" />
          <Text variant="caption" tone="soft">
            {online ? 'Card details next. Roomwren never sees them.' : 'Go back online to pay.'}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
