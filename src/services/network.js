import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would call a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
    if (online === (isConnected !== false)) return;
    online = !online;
    listeners.forEach((listener) => listener());
});

export const network = {
    isOnline: () => online,
    subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
