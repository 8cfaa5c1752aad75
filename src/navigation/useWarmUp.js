import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { nextPaint } from '../services/nextPaint';
import { keepLessonFilesNoted } from '../store/lessonFiles';
import { loadActiveCourses } from '../store/preload';
import { loadLaterParts } from './later';

/** Once Today is showing, brings in what was left out to open it quickly. A step that fails runs again on reconnecting. */
export function useWarmUp() {
    const { session, network, onForeground } = useServices();
    const store = useStore();
    useEffect(() => {
        async function warmUp() {
            const [{ value: parts }] = await Promise.allSettled([
                loadLaterParts(),
                store.dispatch(loadActiveCourses()),
                session.connect(),
            ]);
            // A phone has these on disk. A browser must fetch them while it still can.
            if (Platform.OS === 'web')
                await Promise.allSettled([parts?.loadWorkbookReader(), parts?.loadDeckBuilder()]);
        }
        nextPaint().then(warmUp);
        const stops = [network.subscribe(warmUp), onForeground(warmUp), keepLessonFilesNoted(store)];
        return () => stops.forEach((stop) => stop());
    }, [store, network, onForeground, session]);
}
