import { weekly } from '../../dev/sample/addCourse';
import { createRecordMaker } from '../../dev/sample/recordMaker';
import { toLocalDate } from '../../src/utils/common/dates';

/** A Monday. */
export const TODAY = '2027-01-11';
export const MONDAYS_AND_WEDNESDAYS = weekly([1, 3], '10:00', '10:45');

/** One course of three students. `more(school)` adds what a test needs. Returns a function of the account's id. */
export const smallSchool = (courseFields, more) => (uid) => {
    const { add, records } = createRecordMaker({ uid, seed: 1, today: TODAY });
    const addCourse = (fields) =>
        add('courses', {
            teacherId: uid,
            name: 'Maths',
            group: '5A',
            level: 'elementary',
            schoolYear: '',
            color: 'teal',
            createdAt: toLocalDate(TODAY).getTime(),
            ...fields,
        });
    const courseId = addCourse(courseFields).id;
    const inCourse = (entity, fields) => add(entity, { courseId, ...fields });
    const students = ['Ana Rossi', 'Ben Okafor', 'Chloé Martin'].map((name) =>
        inCourse('students', {
            firstName: name.split(' ')[0],
            lastName: name.split(' ')[1],
            birthDate: '2016-05-04',
            notes: '',
            active: true,
        }),
    );

    more?.({
        students,
        addCourse,
        add: inCourse,
        roll(date, statuses = []) {
            const session = inCourse('attendanceSessions', {
                date,
                studentIds: students.map(({ id }) => id),
            });
            statuses.forEach((status, index) =>
                inCourse('attendanceMarks', { sessionId: session.id, studentId: students[index].id, status }),
            );
        },
        lesson: (topic, date, fields) =>
            inCourse('lessonPlans', {
                topic,
                date,
                start: '10:00',
                gradeLevel: 'Grade 5',
                context: '',
                durationMin: 45,
                objectives: [`Explain ${topic}`],
                resources: ['Paper strips'],
                activities: ['Warm up', 'Fold', 'Exit ticket'].map((title) => ({
                    title,
                    minutes: 15,
                    description: '',
                })),
                ...fields,
            }),
    });
    return records;
};
