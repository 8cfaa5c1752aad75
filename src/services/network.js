import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';

// Left on, NetInfo would call a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
    if (online === (isConnected !== false)) return;
    online = !online;
    listeners.forEach((listener) => listener());
});

// iOS reports no changes while the app is in the background.
onForeground(NetInfo.refresh);

export const network = {
    isOnline: () => online,
    subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
