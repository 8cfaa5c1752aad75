import { useSyncExternalStore } from 'react';
import { onForeground } from '../services/foreground';
import { dateOf, timeOf } from '../utils/common/dates';

const everyInterval = (milliseconds) => (listener) => {
    const timer = setInterval(listener, milliseconds);
    const stop = onForeground(listener);
    return () => {
        clearInterval(timer);
        stop();
    };
};

const slowly = everyInterval(10_000);
const quickly = everyInterval(250);

export const useToday = () => useSyncExternalStore(slowly, () => dateOf(Date.now()));

/** { date, time }, to the minute. */
export const useMoment = () => ({
    date: useToday(),
    time: useSyncExternalStore(slowly, () => timeOf(Date.now())),
});

/** A timestamp that moves once a second. */
export const useSecond = () => useSyncExternalStore(quickly, () => Math.floor(Date.now() / 1000) * 1000);
