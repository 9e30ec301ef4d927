import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Many devices cannot vibrate, and the screen always says the same thing in words.
const ignore = (): void => {};

export function signalRefusal(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignore);
}

export function signalAccepted(): void {
  selectionAsync().catch(ignore);
}
