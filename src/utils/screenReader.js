import { AccessibilityInfo, Platform } from 'react-native';

// Browsers have neither call. There, the alert and status roles do this work.
const isPhone = Platform.OS !== 'web';

export const screenReader = {
  announce(message) {
    // Unqueued, VoiceOver cuts the message off to name the key that was just pressed.
    if (isPhone) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
  focus(element) {
    if (isPhone) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
