import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A device with no motor rejects, and nothing depends on the buzz.
const ignore = () => {};

export const haptics = {
  light: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  success: () => notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  error: () => notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
