import { useEffect, useState } from 'react';
import { preferenceKey } from '../store/local';
import { isAbandoned, startStep, togglePause } from '../utils/lessons/timer';
import { useLocal } from './useLocal';
import { useStableCallback } from './useStableCallback';

const RUNNING_LESSON = preferenceKey('runningLesson');

/** Kept in a file, so the lesson carries on from where it was if the screen is left or the app is killed. */
export function useLessonTimer({ id: planId, durationMin }, date) {
    const [stored, store] = useLocal(RUNNING_LESSON);
    const [timer, setTimer] = useState(() =>
        stored?.planId === planId &&
        stored.date === date &&
        !isAbandoned(stored.timer, durationMin, Date.now())
            ? stored.timer
            : startStep(0, Date.now()),
    );
    const keep = useStableCallback((running) => store({ planId, date, timer: running }));
    useEffect(() => void keep(timer), [keep, timer]);

    return {
        timer,
        goTo: (step) => setTimer(startStep(step, Date.now())),
        togglePause: () => setTimer(togglePause(timer, Date.now())),
        stop: () => store(undefined),
    };
}
