import { ENTITY_NAMES } from '../config/entities';
import { dateOf } from '../utils/common/dates';
import { recentRange } from '../utils/timetable/missedRolls';
import { selectLessonFiles } from './lessonFiles';
import { selectActiveScopes, selectRolls } from './selectors';

/** Just what the first frame shows. A screen loads anything else it needs when it opens. */
export const loadForToday =
    () =>
    (dispatch, getState, { loader, deviceNow }) => {
        const today = dateOf(deviceNow());
        const scopes = selectActiveScopes(getState());
        const lessonFiles = selectLessonFiles(getState(), today);
        return Promise.all([
            loader.load(['daysOff', 'attendanceMarks'], scopes, recentRange(today)),
            lessonFiles ? loader.loadFiles(lessonFiles) : loader.load(['lessonPlans'], scopes),
        ]);
    };

/** The rest of the courses in use, one at a time so that no frame waits long. */
export const loadActiveCourses =
    () =>
    async (dispatch, getState, { loader }) => {
        for (const courseId of selectActiveScopes(getState())) {
            await loader.load(ENTITY_NAMES, [courseId]);
            // Most screens read the rolls, and the selector remembers them.
            selectRolls(getState(), courseId);
        }
    };
