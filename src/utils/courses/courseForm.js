import { LIMITS } from '../../config/limits';
import { orderProblem } from '../common/dates';
import { newestFirst } from '../common/lists';
import { pick } from '../common/values';
import { problemsOf } from '../records/fields';
import { toClassTimes, toSlots } from '../timetable/classTimes';
import { leastUsedColor } from './courses';

export const SHARED_WITH_NEXT_COURSE = ['level', 'schoolYear', 'startsOn', 'endsOn'];

export function courseFormValues(course, activeCourses) {
    if (course)
        return {
            ...pick(course, [
                'name',
                'group',
                'color',
                'rollReminders',
                'catchUp',
                'weekAOn',
                ...SHARED_WITH_NEXT_COURSE,
            ]),
            classTimes: toClassTimes(course.slots),
        };
    const [latest] = newestFirst(activeCourses);
    return {
        name: '',
        group: '',
        level: latest?.level ?? 'elementary',
        schoolYear: latest?.schoolYear ?? '',
        color: leastUsedColor(activeCourses),
        classTimes: [],
    };
}

export const courseFields = ({ classTimes, ...fields }) =>
    classTimes ? { ...fields, slots: toSlots(classTimes) } : fields;

export const courseProblems = ({ classTimes, ...fields }) => ({
    endsOn: orderProblem(fields.startsOn, fields.endsOn),
    classTimes:
        toSlots(classTimes).length > LIMITS.slotsPerCourse
            ? `A timetable holds at most ${LIMITS.slotsPerCourse} classes`
            : undefined,
    ...problemsOf('courses', fields),
});
