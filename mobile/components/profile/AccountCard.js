import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS } from '../../constants/theme';
import { syncProfile } from '../../stores/profileSync';
import { useSessionStore } from '../../stores/session';
import { Button, Card, Column, Icon, Notice, Row, Text } from '../ui';

/** Who is using the app: the account, or a guest with the way to sign in. */
export default function AccountCard() {
  const router = useRouter();
  const { user, syncFailed } = useSessionStore();
  return (
    <Card gap="md">
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          {user ? (
            <Text variant="title" tone="warm" allowFontScaling={false}>
              {user.email[0].toUpperCase()}
            </Text>
          ) : (
            <Icon name="person-outline" size={24} tone="warm" />
          )}
        </View>
        <Column fill>
          <Text variant="heading">{user ? 'Signed in' : "You're a guest"}</Text>
          <Text variant="small" tone="soft">
            {user?.email ?? 'Sign in to book here and keep your trips on every device.'}
          </Text>
        </Column>
      </Row>
      {!user && <Button title="Sign in" onPress={() => router.push('/sign-in')} />}
      {user && syncFailed && (
        <Notice
          tone="caution"
          icon="cloud-upload-outline"
          message="We could not reach your account. Changes are kept on this device until we can."
          action={{ title: 'Retry', onPress: syncProfile }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.warm,
    backgroundColor: faded(COLORS.warm, 0.14),
  },
});
