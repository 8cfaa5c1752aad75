import { JOBS } from '../../../../functions/assistant/jobs';
import { courseReport } from '../../reports/courseReport';
import { analysisCall, lessonPlanCall, materialCall, observationCall, voiceCall } from '../requests';
import { createScrubber, hideClassmates } from '../scrub';

const NAMES = [
    ['Isla', 'Brown'],
    ['Hugo', 'de la Cruz'],
    ['Elif', 'Yılmaz'],
    ['Ana', 'García López'],
    ['Ana', 'O’Neill'],
    ['Иван', 'Петров'],
    ['小明', '王'],
];
const students = NAMES.map(([firstName, lastName], index) => ({
    id: `secretid${index}`,
    courseId: 'secretcourse',
    firstName,
    lastName,
    birthDate: '2016-05-04',
    notes: 'secret note',
}));
const scrub = createScrubber(students);

test.each([
    ['Isla Brown and BROWN, ISLA and isla brown', 'Isla and Isla and Isla'],
    ['Brown’s brownies are brown', 'Isla’s brownies are brown'],
    ['Pair de la Cruz with Yılmaz; Cruz leads.', 'Pair Hugo with Elif; Hugo leads.'],
    ["Ana Garcia and O'Neill", 'Ana and Ana'],
    ['Петров и Иван Петров', 'Иван и Иван'],
    ['今天王小明很好', '今天小明很好'],
    ['Ask Isla. Brown paper is out.', 'Ask Isla. Isla paper is out.'],
    ['Born 4 May 2016, May 4th, 2016, 4 de mayo de 2016', 'Born [date], [date], [date]'],
    ['04/05/2016, 5-4-16, 4-May-16 or 2016-05-04', '[date], [date], [date] or [date]'],
    ['due 16/5/04', 'due 16/5/04'],
    ['4 July 1776, 05/05/2016 and 4/5 of 2016', '4 July 1776, 05/05/2016 and 4/5 of 2016'],
])('%s leaves as %s', (typed, sent) => expect(scrub.text(typed)).toBe(sent));

test('a topic keeps lone words, but not full names', () => {
    expect(scrub.topic('Brown bears, with Isla Brown')).toBe('Brown bears, with Isla');
});

test('a last name that is a classmate’s first name stays, and one that is shared names both', () => {
    const { text } = createScrubber(
        [
            ['James', 'Wood'],
            ['Mia', 'James'],
            ['Leo', 'Wood'],
        ].map(([firstName, lastName]) => ({ firstName, lastName })),
    );
    expect(text('James helps Mia James, and Wood too')).toBe('James helps Mia, and James or Leo too');
});

test('a course keeps its title when a student shares a word of it', () => {
    const pupils = [{ firstName: 'Tom', lastName: 'French' }];
    expect(
        createScrubber(pupils, pupils, ['AP French']).text('AP French, with Tom French. Ask French.'),
    ).toBe('AP French, with Tom. Ask Tom.');
});

test('a page for one student hides a full name from another course, and keeps its ordinary words', () => {
    const elsewhere = { id: 'other', courseId: 'other', firstName: 'May', lastName: 'Sharma' };
    expect(hideClassmates([...students, elsewhere], students[0]).text('Ask May Sharma in May')).toBe(
        'Ask a classmate in May',
    );
});

test('a page for one student names no other', () => {
    expect(hideClassmates(students, students[0]).text('Isla Brown works with Hugo and Elif Yılmaz')).toBe(
        'Isla Brown works with a classmate and a classmate',
    );
});

describe('every request', () => {
    const all = NAMES.map((name) => name.join(' '))
        .slice(0, 5)
        .join('; ');
    const course = { id: 'secretcourse', name: all, group: '', level: 'elementary' };
    const plan = {
        id: 'secretplan',
        courseId: course.id,
        topic: all,
        gradeLevel: all,
        context: all,
        durationMin: 45,
        objectives: [all],
        activities: [{ title: all, minutes: 45, description: all }],
        resources: [all],
        reflection: 'secret',
        reteach: true,
    };
    const rolls = [
        {
            studentIds: students.map(({ id }) => id),
            marks: new Map(students.map(({ id }) => [id, { status: 'absent', note: 'secret' }])),
            counts: { present: 0, absent: 7, late: 0, excused: 0 },
        },
    ];
    const reports = [
        courseReport({ course, students, rolls, pages: [], plans: [plan], today: '2027-01-11' }),
    ];
    const calls = [
        lessonPlanCall(plan, scrub),
        lessonPlanCall(plan, scrub, { section: 'activities', instruction: all }),
        materialCall({ type: 'text', prompt: all, plan }, scrub),
        observationCall({ idea: all, student: students[0], course }, scrub),
        analysisCall(reports, scrub),
        voiceCall(
            { transcript: all, reports, tasks: [{ id: 'secrettask', title: all }], today: '2027-01-11' },
            scrub,
        ),
    ];

    test.each(calls)(
        '$name has no last name, id or birth date, and is what the function accepts',
        ({ name, request }) => {
            expect(JSON.stringify(request)).toContain('Isla');
            expect(JSON.stringify(request)).not.toMatch(
                /secret|2016|Brown|Cruz|Yılmaz|García|López|Neill|Петров|王/,
            );
            expect(JOBS[name].request.safeParse(request).error).toBeUndefined();
        },
    );

    test('keeps a lone last name only in a lesson’s topic', () => {
        const topics = [{ name: 'Retake for Brown' }, { name: 'Brown bears', planId: 'p' }];
        expect(analysisCall([{ ...reports[0], topics }], scrub).request.courses[0].topics).toEqual([
            'Retake for Isla',
            'Brown bears',
        ]);
    });

    test('tells namesakes apart by number', () => {
        expect(
            analysisCall(reports, scrub)
                .request.courses[0].atRisk.map(({ firstName }) => firstName)
                .slice(2, 5),
        ).toEqual(['Elif', 'Ana 1', 'Ana 2']);
    });
});
