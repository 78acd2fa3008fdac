import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces an alert to VoiceOver or TalkBack, which do not speak a `role="alert"` view on mount.
 * It is a no-op on web, where the role is sufficient.
 * @param {string | null} text Announced on each change; `null` announces nothing.
 */
export default function useAlertAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
