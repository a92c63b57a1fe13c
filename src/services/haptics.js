// A tap for each logged event and a stronger pulse for each alert.
import * as Haptics from 'expo-haptics';

const warn = (error) => console.warn('Haptics failed', error);

export const haptics = {
  logged: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(warn),
  alert: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(warn),
};
