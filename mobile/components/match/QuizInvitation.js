import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { dismissInvitation, useProfileStore } from '../../stores/profile';
import { Card, IconButton, ListRow } from '../ui';

/** Invites someone with no profile to the quiz, until they dismiss it. */
export default function QuizInvitation({ style }) {
  const router = useRouter();
  if (useProfileStore((state) => state.inviteDismissed)) return null;
  return (
    <Card flush testID="quiz-invitation" style={[styles.card, style]}>
      <ListRow
        icon="sparkles"
        tone="good"
        label="See which match you"
        hint="Answer four quick questions"
        trailing={false}
        onPress={() => router.push('/quiz')}
        style={styles.invitation}
      />
      <IconButton icon="close" label="Dismiss the quiz" tone="soft" onPress={dismissInvitation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  invitation: { flex: 1, paddingRight: 0 },
});
