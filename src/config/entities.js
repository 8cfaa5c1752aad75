import { COURSE_COLORS, LEVELS, MATERIAL_TYPES, MEALS, MOODS, STATUSES } from './choices';
import {
    date,
    dateAndTime,
    decimal,
    flag,
    id,
    instant,
    integer,
    listOf,
    oneOf,
    optional,
    shape,
    text,
    time,
} from './fieldTypes';
import { byDay, byMonth, dateInId, inAccount, inCourse, oneEach, spread } from './filing';
import { LIMITS } from './limits';

const name = text(LIMITS.name, 1);
const title = text(LIMITS.title, 1);
const label = text(LIMITS.label);
const note = text(LIMITS.note);
const score = decimal(-LIMITS.score, LIMITS.score);
const planLines = listOf(text(LIMITS.line), LIMITS.planItems);

// `weekday` runs from 1 (Monday) to 7 (Sunday).
const slot = shape({
    weekday: integer(1, 7),
    start: time,
    end: time,
    label: optional(label),
    week: optional(oneOf({ A: 'A', B: 'B' })),
    since: optional(date),
});
const activity = shape({
    title: text(LIMITS.title),
    minutes: integer(1, LIMITS.lessonMinutesMax),
    description: note,
});
const slide = shape({
    title: text(LIMITS.title),
    bullets: listOf(text(LIMITS.line), LIMITS.bulletsPerSlide),
});

/**
 * Every kind of record, keyed by its collection. The store, the files, sync and cascades all read this
 * table.
 *
 * - `parents`: fields that name a record whose deletion takes this one with it.
 * - `links`: fields that name a record which this one outlives.
 * - `idOf`: for "one per" records, so that two offline devices write the same one. Other ids are random.
 */
export const ENTITIES = {
    profile: {
        idOf: () => 'me',
        file: inAccount('profile'),
        fields: { authId: text(128, 1), displayName: name, createdAt: instant },
    },
    courses: {
        file: inAccount('courses', spread(2)),
        fields: {
            teacherId: text(128, 1),
            name,
            level: oneOf(LEVELS),
            group: label,
            schoolYear: label,
            createdAt: instant,
            slots: optional(listOf(slot, LIMITS.slotsPerCourse)),
            startsOn: optional(date),
            endsOn: optional(date),
            weekAOn: optional(date),
            slotsSince: optional(date),
            color: optional(oneOf(COURSE_COLORS)),
            archived: optional(flag),
            rollReminders: optional(flag),
            catchUp: optional(flag),
        },
    },
    daysOff: {
        file: inAccount('daysOff', spread(4)),
        parents: { courseId: 'courses' },
        fields: { from: date, to: date, label: text(LIMITS.name), courseId: optional(id) },
    },
    students: {
        file: inCourse('students', spread(2)),
        parents: { courseId: 'courses' },
        fields: {
            courseId: id,
            firstName: name,
            lastName: name,
            birthDate: optional(date),
            notes: note,
            active: flag,
            joinedOn: optional(date),
            leftOn: optional(date),
        },
    },
    attendanceSessions: {
        idOf: (session) => `${session.courseId}_${session.date}`,
        file: inCourse('attendance', byMonth),
        parents: { courseId: 'courses' },
        fields: {
            courseId: id,
            date,
            studentIds: listOf(id, LIMITS.studentsPerCourse),
            note: optional(note),
        },
    },
    attendanceMarks: {
        idOf: (mark) => `${mark.studentId}_${dateInId(mark.sessionId)}`,
        file: inCourse('attendance', byMonth),
        parents: { courseId: 'courses', studentId: 'students' },
        fields: {
            courseId: id,
            sessionId: id,
            studentId: id,
            status: oneOf(STATUSES),
            note: optional(note),
            minutesLate: optional(integer(1, LIMITS.lessonMinutesMax)),
            caughtUp: optional(listOf(id, LIMITS.slotsPerCourse)),
        },
    },
    lessonPlans: {
        file: inCourse('plans', spread(32)),
        parents: { courseId: 'courses' },
        fields: {
            courseId: optional(id),
            topic: title,
            gradeLevel: text(LIMITS.name),
            context: note,
            durationMin: integer(LIMITS.lessonMinutesMin, LIMITS.lessonMinutesMax),
            objectives: planLines,
            activities: listOf(activity, LIMITS.planItems),
            resources: planLines,
            createdAt: instant,
            date: optional(date),
            start: optional(time),
            pinned: optional(flag),
            unit: optional(text(LIMITS.name)),
            homework: optional(note),
            support: optional(note),
            extension: optional(note),
            reflection: optional(note),
            taught: optional(flag),
            reteach: optional(flag),
        },
    },
    scales: {
        idOf: (scale) => scale.courseId,
        file: inCourse('evaluation'),
        parents: { courseId: 'courses' },
        fields: { courseId: id, min: score, max: score, passMark: score },
    },
    periods: {
        file: inCourse('evaluation'),
        parents: { courseId: 'courses' },
        fields: { courseId: id, name, startDate: date, endDate: date },
    },
    categories: {
        file: inCourse('evaluation'),
        parents: { courseId: 'courses', periodId: 'periods' },
        fields: { courseId: id, periodId: id, name, weightPct: decimal(0, 100) },
    },
    assessments: {
        file: inCourse('evaluation'),
        parents: { courseId: 'courses', categoryId: 'categories' },
        fields: { courseId: id, categoryId: id, name, date },
    },
    grades: {
        idOf: (grade) => `${grade.assessmentId}_${grade.studentId}`,
        file: inCourse('grades', spread(32)),
        parents: { courseId: 'courses', assessmentId: 'assessments', studentId: 'students' },
        fields: { courseId: id, assessmentId: id, studentId: id, score: optional(score) },
    },
    observations: {
        file: inCourse('observations', spread(16)),
        parents: { courseId: 'courses', studentId: 'students' },
        fields: {
            courseId: id,
            studentId: id,
            text: text(LIMITS.note, 1),
            aiAssisted: flag,
            createdAt: instant,
        },
    },
    dailyLogs: {
        idOf: (log) => `${log.studentId}_${log.date}`,
        file: inCourse('logs', byDay),
        parents: { courseId: 'courses', studentId: 'students' },
        fields: {
            courseId: id,
            studentId: id,
            date,
            ate: oneOf(MEALS),
            slept: flag,
            sleepMinutes: optional(integer(0, LIMITS.sleepMinutes)),
            mood: oneOf(MOODS),
            bathroomCount: integer(0, LIMITS.bathroomVisits),
            accident: flag,
            notes: note,
        },
    },
    materials: {
        links: { lessonPlanId: 'lessonPlans' },
        file: inAccount('materials', oneEach),
        fields: {
            lessonPlanId: optional(id),
            type: oneOf(MATERIAL_TYPES),
            title,
            body: optional(text(LIMITS.worksheet)),
            slides: optional(listOf(slide, LIMITS.slides)),
            fileKey: optional(text(LIMITS.title, 1)),
            createdAt: instant,
        },
    },
    tasks: {
        links: { courseId: 'courses' },
        file: inAccount('tasks', spread(16)),
        fields: { title, dueAt: optional(dateAndTime), courseId: optional(id), done: flag },
    },
};

export const ENTITY_NAMES = Object.keys(ENTITIES);
