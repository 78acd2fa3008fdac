import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMessageStore } from '../../stores/messages';

/** Hands the words passed to `announce` to VoiceOver or TalkBack. */
export default function Announcer() {
  const announcement = useMessageStore((state) => state.announcement);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement.text);
  }, [announcement]);
  return null;
}
