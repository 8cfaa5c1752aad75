import { isEnrolledOn } from '../../src/utils/attendance/enrolment';
import { datesBetween, daysBetween, shiftDate, toLocalDate, weekdayOf } from '../../src/utils/common/dates';
import { slotsOn } from '../../src/utils/timetable/meetings';
import { FIRST_NAMES, LAST_NAMES, lessonContent, REASONS, RESOURCES, UNITS } from './words';

const FRIDAY = 5;
// One student in each thirty is often away, and one finds the work hard.
const [OFTEN_AWAY, STRUGGLING] = [8, 3];

function addRoll({ add, random }, course, students, date, awayShare) {
    const enrolled = students.filter((student) => isEnrolledOn(student, date));
    const session = add('attendanceSessions', {
        courseId: course.id,
        date,
        studentIds: enrolled.map(({ id }) => id),
    });
    return enrolled.filter((student, index) => {
        const oftenAway = index % 30 === OFTEN_AWAY;
        if (random.next() >= (oftenAway ? (weekdayOf(date) === FRIDAY ? 0.7 : 0.13) : awayShare)) return true;
        const status = oftenAway ? 'absent' : random.pick(['absent', 'absent', 'late', 'excused']);
        add('attendanceMarks', {
            courseId: course.id,
            sessionId: session.id,
            studentId: student.id,
            status,
            note: random.pick(REASONS[status]),
            minutesLate: status === 'late' ? 5 + 5 * random.below(3) : undefined,
        });
        return status === 'late';
    });
}

function addPlans({ add, random, today }, course, classes) {
    const lessons = Object.entries(UNITS[course.name]).flatMap(([unit, topics]) =>
        topics.map((topic) => ({ unit, topic })),
    );
    classes.forEach(({ date, slot }, index) => {
        const { unit, topic } = lessons[index % lessons.length];
        const round = Math.floor(index / lessons.length);
        add('lessonPlans', {
            ...lessonContent(topic),
            courseId: course.id,
            topic,
            date,
            start: slot.start,
            durationMin: 45,
            unit: round > 0 ? `${unit} ${round + 1}` : unit,
            gradeLevel: course.level === 'preschool' ? 'Preschool' : 'Grade 5',
            context: 'A lively, mixed class that works best in pairs.',
            resources: [...new Set([random.pick(RESOURCES), random.pick(RESOURCES)])],
            homework: index % 3 === 0 ? 'Find one example at home and draw it.' : undefined,
            taught: date < today,
            reteach: date < today && index % 41 === 40,
            createdAt: toLocalDate(shiftDate(date, -14)).getTime(),
        });
    });
}

function addGrades({ add, random }, course, students, dates, count) {
    const courseId = course.id;
    const middle = shiftDate(course.startsOn, Math.floor(daysBetween(course.startsOn, dates.at(-1)) / 2));
    add('scales', { courseId, min: 0, max: 10, passMark: 5 });
    const terms = [
        [course.startsOn, middle],
        [shiftDate(middle, 1), course.endsOn],
    ].map(([startDate, endDate], index) => {
        const period = add('periods', { courseId, name: `Term ${index + 1}`, startDate, endDate });
        return [
            ['Tests', 60],
            ['Homework', 40],
        ].map(([name, weightPct]) => add('categories', { courseId, periodId: period.id, name, weightPct }));
    });
    const abilities = students.map((_, index) => (index % 30 === STRUGGLING ? 4 : 5.8 + random.next() * 3.4));
    for (let number = 0; number < count; number += 1) {
        const date = dates[Math.floor(((number + 0.5) * dates.length) / count)];
        const name = `${number % 2 ? 'Homework' : 'Quiz'} ${Math.floor(number / 2) + 1}`;
        const assessment = add('assessments', {
            courseId,
            categoryId: terms[Number(date > middle)][number % 2].id,
            name,
            date,
        });
        students.forEach(({ id }, index) =>
            add('grades', {
                courseId,
                assessmentId: assessment.id,
                studentId: id,
                score: Math.min(10, Math.round(2 * abilities[index] + random.next() * 6 - 3) / 2),
            }),
        );
    }
}

function addLog({ add, random }, student, date, unsettled) {
    const slept = random.next() < 0.8;
    add('dailyLogs', {
        courseId: student.courseId,
        studentId: student.id,
        date,
        slept,
        sleepMinutes: slept ? 40 + 10 * random.below(5) : undefined,
        ate: random.pick(['all', 'all', 'some']),
        mood: unsettled ? 'sad' : random.pick(['happy', 'happy', 'calm', 'tired']),
        bathroomCount: 1 + random.below(3),
        accident: random.next() < 0.03,
        notes: unsettled ? 'Quiet after drop-off.' : '',
    });
}

/** A course with its students, and its rolls, plans, grades and logs up to yesterday. */
export function addCourse(
    maker,
    fields,
    { size, daysOff = [], plannedUntil, assessments, awayShare, enrolment = {} },
) {
    const { add, random, uid, today } = maker;
    const course = add('courses', {
        teacherId: uid,
        createdAt: toLocalDate(fields.startsOn).getTime(),
        ...fields,
    });
    const offset = random.below(LAST_NAMES.length);
    const students = Array.from({ length: size }, (_, index) =>
        add('students', {
            courseId: course.id,
            firstName: FIRST_NAMES[index % FIRST_NAMES.length],
            lastName: LAST_NAMES[(index + offset) % LAST_NAMES.length],
            birthDate: shiftDate(today, -(course.level === 'preschool' ? 1400 : 3700) - random.below(300)),
            notes: '',
            active: !enrolment[index]?.leftOn,
            ...enrolment[index],
        }),
    );
    const classes = datesBetween(course.startsOn, course.endsOn).flatMap((date) =>
        slotsOn(course, daysOff, date).map((slot) => ({ date, slot })),
    );
    const pastDates = [...new Set(classes.map(({ date }) => date))].filter((date) => date < today);

    pastDates.forEach((date, index) => {
        const here = addRoll(maker, course, students, date, awayShare);
        if (course.level === 'preschool')
            here.forEach((student) =>
                addLog(maker, student, date, student === students[1] && pastDates.length - index <= 5),
            );
    });
    addPlans(
        maker,
        course,
        classes.filter(({ date }) => date <= plannedUntil),
    );
    if (assessments) addGrades(maker, course, students, pastDates, assessments);
    return { course, students };
}

export const weekly = (weekdays, start, end, week) =>
    weekdays.map((weekday) => ({ weekday, start, end, week }));
