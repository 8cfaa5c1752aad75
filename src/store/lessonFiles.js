// Plans are filed by id, so finding a day's lessons means reading them all. A note of which files the coming days
// need lets Today draw its first frame from those few. The rest load straight after, which corrects a stale note.
import { shallowEqual } from 'react-redux';
import { dateOf, datesBetween, shiftDate } from '../utils/common/dates';
import { sameValue } from '../utils/common/values';
import { lessonBefore } from '../utils/lessons/catchUp';
import { teachingDay } from '../utils/lessons/classes';
import { fileKeyOf } from '../utils/records/fileKeys';
import { preferenceKey, setLocal } from './local';
import { selectActiveScopes, selectSchedule } from './selectors';

const FILES_BY_DAY = preferenceKey('lessonFilesByDay');
const DAYS_AHEAD = 7;
const AFTER_CHANGE_MS = 1000;

/** Undefined if that day wasn't noted. */
export const selectLessonFiles = (state, date) => state.local[FILES_BY_DAY]?.[date];

function filesFor(schedules, date) {
    const plans = schedules.flatMap((schedule) =>
        teachingDay([schedule], date).flatMap((entry) => [entry.plan, lessonBefore(schedule, entry)]),
    );
    return [...new Set(plans.filter(Boolean).map((plan) => fileKeyOf('lessonPlans', plan)))];
}

const selectSchedules = (state) =>
    selectActiveScopes(state).map((courseId) => selectSchedule(state, courseId));

export const noteLessonFiles =
    () =>
    async (dispatch, getState, { loader, deviceNow }) => {
        await loader.load(['lessonPlans', 'daysOff'], selectActiveScopes(getState()));
        const schedules = selectSchedules(getState());
        const today = dateOf(deviceNow());
        const note = Object.fromEntries(
            datesBetween(today, shiftDate(today, DAYS_AHEAD)).map((date) => [
                date,
                filesFor(schedules, date),
            ]),
        );
        if (!sameValue(note, getState().local[FILES_BY_DAY])) await dispatch(setLocal(FILES_BY_DAY, note));
    };

/** Writes the note now, and after each change to a plan or a timetable. Returns a function that stops it. */
export function keepLessonFilesNoted({ dispatch, getState, subscribe }) {
    let [shelves, schedules, timer] = [];
    function check() {
        if (shelves === getState().shelves) return;
        ({ shelves } = getState());
        const latest = selectSchedules(getState());
        if (shallowEqual(schedules, latest)) return;
        schedules = latest;
        clearTimeout(timer);
        // The loader reports a file that can't be read.
        timer = setTimeout(() => dispatch(noteLessonFiles()).catch(() => {}), AFTER_CHANGE_MS);
    }
    check();
    const unsubscribe = subscribe(check);
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}
