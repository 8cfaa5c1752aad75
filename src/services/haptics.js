import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A device with no motor rejects, and the tap has its effect all the same.
const quietly = (feedback) => feedback.catch(() => {});

// On Android a selection would be a 50 ms buzz, too much for every name on a roll.
export const tick = () =>
    quietly(
        Platform.OS === 'android'
            ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
            : Haptics.selectionAsync(),
    );

export const confirmSaved = () =>
    quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
