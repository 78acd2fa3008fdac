import { PURPOSES } from '@roomwren/rules/profile';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { PURPOSE_LOOKS } from '../../constants/purposes';
import { SPACE } from '../../constants/theme';
import { Card, Column, Text, Tick } from '../ui';

export default function PurposeField({ form }) {
  return (
    <form.Field name="purpose">
      {({ state, handleChange }) => (
        <Column gap="md" role="radiogroup" aria-label="Purpose of your trips">
          {PURPOSES.map((purpose) => {
            const { label, hint, picture } = PURPOSE_LOOKS[purpose];
            const selected = state.value === purpose;
            return (
              <Card
                key={purpose}
                flush
                role="radio"
                aria-checked={selected}
                selected={selected}
                onPress={() => handleChange(purpose)}
                style={styles.card}
              >
                <Image source={picture} accessibilityLabel="" style={styles.picture} />
                <Column fill style={styles.words}>
                  <Text variant="heading">{label}</Text>
                  <Text variant="small" tone="soft">
                    {hint}
                  </Text>
                </Column>
                <Tick on={selected} />
              </Card>
            );
          })}
        </Column>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: SPACE.card },
  picture: { width: '36%', minHeight: 104, alignSelf: 'stretch' },
  words: { paddingVertical: SPACE.sm },
});
