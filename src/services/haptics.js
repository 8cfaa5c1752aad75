import * as Haptics from 'expo-haptics';

// A device with no motor rejects, and the tap has its effect all the same.
export const tick = () => Haptics.selectionAsync().catch(() => {});
export const confirmSaved = () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
