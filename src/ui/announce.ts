import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
