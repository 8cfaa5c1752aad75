import { ENTITY_NAMES } from '../config/entities';
import { dateOf } from '../utils/common/dates';
import { recentRange } from '../utils/timetable/missedRolls';
import { selectActiveCourses, selectRolls } from './selectors';

const activeScopes = (state) => [undefined, ...selectActiveCourses(state).map(({ id }) => id)];

/** Just what the first screen shows. A screen loads anything else it needs when it opens. */
export const loadForToday =
    () =>
    (dispatch, getState, { loader, deviceNow }) => {
        const range = recentRange(dateOf(deviceNow()));
        return loader.load(
            ['daysOff', 'tasks', 'attendanceMarks', 'lessonPlans', 'dailyLogs'],
            activeScopes(getState()),
            range,
        );
    };

/** The rest of the courses in use, one at a time so that no frame waits long. */
export const loadActiveCourses =
    () =>
    async (dispatch, getState, { loader }) => {
        for (const courseId of activeScopes(getState())) {
            await loader.load(ENTITY_NAMES, [courseId]);
            // Most screens read the rolls, and the selector remembers them.
            selectRolls(getState(), courseId);
        }
    };
