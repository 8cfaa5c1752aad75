import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/** Like useSelector, but a screen that is covered does no work until it is shown again. */
export function useScreenSelector(select) {
    const store = useStore();
    const navigation = useNavigation();
    const subscribe = useCallback(
        (listener) => {
            const stops = [
                store.subscribe(() => navigation.isFocused() && listener()),
                navigation.addListener('focus', listener),
            ];
            return () => stops.forEach((stop) => stop());
        },
        [store, navigation],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
}
