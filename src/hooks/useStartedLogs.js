import { draftKey } from '../store/local';
import { useLocal } from './useLocal';

/** A day's unfinished entries by child, which stay on this device, and a function that sets or clears one. */
export function useStartedLogs(courseId, date) {
    const [started = {}, setStarted] = useLocal(draftKey('log', courseId, date));
    function keep(studentId, values) {
        const entries = Object.entries({ ...started, [studentId]: values }).filter(([, entry]) => entry);
        return setStarted(entries.length > 0 ? Object.fromEntries(entries) : undefined);
    }
    return [started, keep];
}
