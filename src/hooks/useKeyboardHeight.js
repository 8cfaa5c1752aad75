import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
        Keyboard.addListener(event, listener),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Zero while the keyboard is down, and always in a browser. */
export const useKeyboardHeight = () =>
    useSyncExternalStore(subscribe, () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0));
