import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '../ui';

/**
 * Stands in for the list when there is nothing to show. `action` is the way on; the second way,
 * unless `otherAction` names one, is a new search.
 */
export default function DeadEnd({ action, otherAction, ...state }) {
  const router = useRouter();
  const newSearch = { title: 'New search', onPress: () => router.dismissTo('/') };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...state}>
        {action && <Button {...action} />}
        <Button variant={action ? 'link' : 'main'} {...(otherAction ?? newSearch)} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
