import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const onPhones = (effect) => () => {
  if (Platform.OS !== 'web') effect();
};

/** A light tick, for a choice. */
export const feelChoice = onPhones(() => Haptics.selectionAsync());

/** For a booking or a message that went through. */
export const feelSuccess = onPhones(() =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
);
