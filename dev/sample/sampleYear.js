import { shiftDate, weekStartOf } from '../../src/utils/common/dates';
import { addCourse, weekly } from './addCourse';
import { createRecordMaker } from './recordMaker';

/** The test login's school year, with `today` a little before its middle. */
export function sampleYear(uid, today) {
    const maker = createRecordMaker({ uid, seed: 5, today });
    const { add } = maker;
    const monday = (weeks) => shiftDate(weekStartOf(today, 1), weeks * 7);
    const [startsOn, endsOn] = [monday(-16), shiftDate(monday(22), 4)];
    const year = {
        level: 'elementary',
        schoolYear: [...new Set([startsOn, endsOn].map((date) => date.slice(0, 4)))].join('–'),
        startsOn,
        endsOn,
        weekAOn: startsOn,
    };

    add('profile', { authId: uid, displayName: 'Sam Rivera' });
    const daysOff = [
        add('daysOff', { label: 'Half term', from: monday(-8), to: shiftDate(monday(-8), 4) }),
        add('daysOff', { label: 'Staff training', from: monday(-1), to: monday(-1) }),
        add('daysOff', { label: 'Half term', from: monday(6), to: shiftDate(monday(6), 4) }),
    ];

    const usual = { daysOff, plannedUntil: shiftDate(today, 4), assessments: 10, awayShare: 0.07 };
    const maths = addCourse(
        maker,
        {
            ...year,
            name: 'Maths',
            group: '5A',
            color: 'teal',
            slots: weekly([1, 2, 3, 4, 5], '10:00', '10:45'),
        },
        { ...usual, size: 28, enrolment: { 26: { joinedOn: monday(-3) }, 27: { leftOn: monday(-6) } } },
    );
    addCourse(
        maker,
        {
            ...year,
            name: 'Science',
            group: '5B',
            color: 'rust',
            slots: [...weekly([2, 4, 5], '08:30', '09:15'), ...weekly([1], '08:30', '09:15', 'A')],
        },
        { ...usual, size: 26 },
    );
    addCourse(
        maker,
        {
            ...year,
            name: 'Reading',
            group: '5C',
            color: 'plum',
            slots: weekly([1, 3, 4, 5], '13:15', '14:00'),
        },
        { ...usual, size: 24, plannedUntil: shiftDate(today, -1), assessments: 6 },
    );
    addCourse(
        maker,
        {
            ...year,
            name: 'Sunflowers',
            group: '',
            level: 'preschool',
            color: 'ochre',
            slots: weekly([2, 3, 5], '14:15', '15:00'),
        },
        { ...usual, size: 8, assessments: 0 },
    );

    const courseId = maths.course.id;
    add('tasks', { title: 'Print exit tickets', dueAt: `${today}T15:30`, courseId, done: false });
    add('tasks', { title: 'Return field trip forms', dueAt: shiftDate(today, 1), done: false });
    add('tasks', { title: 'Book the hall for assembly', done: true });
    add('observations', {
        courseId,
        studentId: maths.students[8].id,
        aiAssisted: false,
        text: 'Explained his method to the whole table today. He catches up quickly once someone shows him what he missed.',
    });
    add('materials', {
        type: 'text',
        title: 'Fraction pairs',
        body: '1. Shade one half of each strip.\n\n2. Write two fractions equal to 1/2.\n\n3. Is 3/4 equal to 4/5? Show why.',
    });
    add('materials', {
        type: 'presentation',
        title: 'States of matter',
        slides: [
            {
                title: 'States of matter',
                bullets: ['Solids keep their shape', 'Liquids flow', 'Gases fill the space'],
            },
            { title: 'Think about it', bullets: ['Is sand a solid or a liquid?'] },
        ],
    });
    return maker.records;
}
