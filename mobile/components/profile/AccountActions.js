import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { signOut } from '../../stores/account';
import { showToast } from '../../stores/messages';
import { useSessionStore } from '../../stores/session';
import { Button, Dialog, List, ListRow, Section } from '../ui';

const SYNCED_MESSAGE = 'Your trips and preferences leave this device. They stay in your account.';
const UNSYNCED_MESSAGE =
  "We can't reach your account just now. If you sign out, any recent changes to your preferences are lost.";

/** Signing out, after one question, and the way to deleting the account. */
export default function AccountActions() {
  const router = useRouter();
  const [asking, setAsking] = useState(false);
  const syncFailed = useSessionStore((state) => state.syncFailed);
  const leaving = useMutation({ mutationFn: signOut, onSuccess: () => showToast('Signed out') });
  return (
    <Section title="Account">
      <List>
        <ListRow icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />
        <ListRow
          icon="trash-outline"
          tone="bad"
          label="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </List>
      <Dialog
        open={asking}
        onClose={() => setAsking(false)}
        icon="log-out-outline"
        title="Sign out?"
        message={syncFailed ? UNSYNCED_MESSAGE : SYNCED_MESSAGE}
        actions={
          <>
            <Button
              variant="routine"
              title="Sign out"
              busy={leaving.isPending}
              onPress={() => leaving.mutate()}
            />
            <Button variant="outline" title="Stay signed in" onPress={() => setAsking(false)} />
          </>
        }
      />
    </Section>
  );
}
