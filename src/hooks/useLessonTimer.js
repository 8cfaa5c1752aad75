import { useEffect, useState } from 'react';
import { preferenceKey } from '../store/local';
import { startStep, togglePause } from '../utils/lessons/timer';
import { useLocal } from './useLocal';
import { useStableCallback } from './useStableCallback';

const RUNNING_LESSON = preferenceKey('runningLesson');

/** Kept in a file, so the lesson carries on from where it was if the screen is left or the app is killed. */
export function useLessonTimer(planId, today) {
    const [stored, store] = useLocal(RUNNING_LESSON);
    const [fresh] = useState(() => ({ planId, date: today, timer: startStep(0, Date.now()) }));
    const { timer } = stored?.planId === planId && stored.date === fresh.date ? stored : fresh;
    const keep = useStableCallback((next = timer) => store({ ...fresh, timer: next }));
    useEffect(() => void keep(), [keep]);

    return {
        timer,
        goTo: (step) => keep(startStep(step, Date.now())),
        togglePause: () => keep(togglePause(timer, Date.now())),
        stop: () => store(undefined),
    };
}
