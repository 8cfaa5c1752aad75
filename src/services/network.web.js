// In Chromium, NetInfo doesn't hear the online and offline events.
const EVENTS = ['online', 'offline'];

export const network = {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
        EVENTS.forEach((event) => window.addEventListener(event, listener));
        return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
    },
};
