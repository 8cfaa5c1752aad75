import { AppState, Platform } from 'react-native';

/** Calls back when the teacher returns to the app or its window. Returns a function that stops it. */
export function onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    if (Platform.OS === 'web') window.addEventListener('focus', listener);
    return () => {
        subscription.remove();
        if (Platform.OS === 'web') window.removeEventListener('focus', listener);
    };
}
