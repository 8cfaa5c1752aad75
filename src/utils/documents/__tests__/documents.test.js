import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { buildDeck } from '../../../services/decks/buildDeck';
import { PALETTES } from '../../../theme/palettes';
import { buildRolls } from '../../attendance/rolls';
import { studentHistory } from '../../attendance/studentHistory';
import { materialProblems } from '../../materials/materials';
import { monthRegisterPage, studentAttendancePage } from '../attendancePages';
import { toCsv } from '../csv';
import { fileNameFor } from '../fileNames';
import { catchUpSheet, planPage, planText, substitutePack, weekPage, worksheetPage } from '../lessonPages';

const ODD = '=<img src=x onerror="alert(1)"> & 🎒 مريم';
const date = '2027-01-11';
const course = { id: 'c', name: ODD, group: '' };
const student = { id: 's', firstName: ODD, lastName: ODD, notes: 'PRIVATE', birthDate: '2016-05-04' };
const plan = {
    topic: ODD,
    unit: ODD,
    date,
    durationMin: 5,
    objectives: [ODD],
    activities: [{ title: ODD, minutes: 5, description: ODD }],
    resources: [ODD],
    homework: ODD,
    context: 'PRIVATE',
    reflection: 'PRIVATE',
};
const rolls = buildRolls(
    [{ id: 'd', date, studentIds: ['s'] }],
    [{ sessionId: 'd', studentId: 's', status: 'absent', note: ODD }],
    [student],
);
const classes = [{ course, date, plan, slot: { start: '09:00', end: '09:45', label: ODD } }];

test.each(
    Object.entries({
        register: monthRegisterPage({ course, rolls, students: [student], month: '2027-01', today: date }),
        report: studentAttendancePage({
            course,
            student,
            history: studentHistory(rolls, student),
            range: { label: 'All' },
            today: date,
        }),
        plan: planPage(plan, course),
        week: weekPage({ days: [{ date, classes }] }),
        pack: substitutePack({ date, classes, studentsOf: () => [student] }),
        catchUp: catchUpSheet({
            course,
            student,
            plans: [plan],
            hideOthers: { topic: String, text: String },
        }),
        worksheet: worksheetPage({ title: ODD, body: ODD }),
    }),
)('in the printed %s, text stays text and nothing private appears', (name, { html }) => {
    expect(html).toContain('=&#60;img src=x onerror=&#34;alert(1)&#34;&#62; &#38; 🎒 مريم');
    expect(html).not.toMatch(/<img|PRIVATE|2016/);
});

test('a plan as text holds no private notes', () => expect(planText(plan, course)).not.toContain('PRIVATE'));

test('a CSV is marked as Unicode, and no text in it can run as a formula', () => {
    const csv = toCsv([['=1+1', '+1', '-1', '@A1', ' =1', '=A\n1', '\t=1', 'Chloé;=1', -1]]);
    expect(csv[0]).toBe('\ufeff');
    expect(csv).toContain('"Chloé;=1"');
    expect(Papa.parse(csv, { delimiter: ',' }).data).toEqual([
        ["'=1+1", "'+1", "'-1", "'@A1", "' =1", "'=A\n1", "'\t=1", 'Chloé;=1', '-1'],
    ]);
});

test('a title can’t steer where a file is written', () => {
    expect(['../../Año 5: A/B', '🎒'].map((title) => fileNameFor(title, 'csv'))).toEqual([
        'Año 5 A B.csv',
        'Bellbook.csv',
    ]);
});

test('a deck has one slide for each item, with its text escaped', async () => {
    const parts = unzipSync(
        await buildDeck(
            {
                title: ODD,
                slides: [
                    { title: ODD, bullets: ['a\u000bb'] },
                    { title: '', bullets: [] },
                ],
            },
            PALETTES.light,
        ),
    );
    expect(Object.keys(parts).filter((name) => /slides\/slide\d+\.xml$/.test(name))).toHaveLength(2);
    expect(strFromU8(parts['ppt/slides/slide1.xml'])).toMatch(/=&lt;img .*&amp; 🎒 مريم.*a b/s);
    expect(Object.values(parts).some((part) => strFromU8(part).includes('<img'))).toBe(false);
});

test('a material past its limits is refused by name', () => {
    expect(
        materialProblems({ body: 'x'.repeat(20001), slides: Array(41).fill({ title: '', bullets: [] }) }),
    ).toEqual({ body: expect.stringContaining('20000'), slides: expect.stringContaining('40') });
});
