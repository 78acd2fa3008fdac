import { useRouter } from 'expo-router';
import AccountActions from '../../components/profile/AccountActions';
import AccountCard from '../../components/profile/AccountCard';
import CurrencyRow from '../../components/profile/CurrencyRow';
import Memberships from '../../components/profile/Memberships';
import Preferences from '../../components/profile/Preferences';
import { Column, List, ListRow, Screen, Section, Text } from '../../components/ui';
import { useUser } from '../../stores/session';

export default function ProfileScreen() {
  const router = useRouter();
  const user = useUser();
  return (
    <Screen>
      <Text variant="display" level={1}>
        Profile
      </Text>
      <Column gap="xl">
        <AccountCard />
        <Preferences />
        <Memberships />
        <Section title="Settings and help">
          <List>
            <CurrencyRow />
            <ListRow
              icon="chatbubble-ellipses-outline"
              label="Send feedback"
              hint="A bug, an idea or a question"
              onPress={() => router.push('/settings/feedback')}
            />
            <ListRow
              icon="information-circle-outline"
              tone="warm"
              label="About Roomwren"
              hint="How ranking works, and data credits"
              onPress={() => router.push('/settings/about')}
            />
          </List>
        </Section>
        {user && <AccountActions />}
      </Column>
    </Screen>
  );
}
