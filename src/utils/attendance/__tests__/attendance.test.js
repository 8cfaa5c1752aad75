import fc from 'fast-check';
import Papa from 'papaparse';
import { shiftDate } from '../../common/dates';
import { toCsv } from '../../documents/csv';
import { calendarDays } from '../calendar';
import {
    addCounts,
    emptyCounts,
    isBelowGoal,
    missedLabel,
    rateLabel,
    recoveryLabel,
    shortRateLabel,
} from '../rate';
import { registerRows, registerTable } from '../register';
import {
    cycleMark,
    hasEdits,
    liveCounts,
    markAll,
    markOf,
    NO_EDITS,
    setMark,
    studentsOnRoll,
} from '../rollEdits';
import { buildRolls, pooledCounts } from '../rolls';
import { studentHistory } from '../studentHistory';

const STATUS_OF = { P: 'present', A: 'absent', L: 'late', E: 'excused' };
const MONDAY = '2027-03-01';

/** One string for each student, with a letter for each day, or a dash when not on that roll. */
function history(lines) {
    const students = lines.map((_, index) => ({
        id: `s${index}`,
        firstName: `First${index}`,
        lastName: 'Last',
    }));
    const sessions = [...lines[0]].map((_, day) => ({
        id: `d${day}`,
        date: shiftDate(MONDAY, day),
        studentIds: students.filter((each, index) => lines[index][day] !== '-').map(({ id }) => id),
    }));
    const marks = lines.flatMap((line, index) =>
        [...line].flatMap((letter, day) =>
            'ALE'.includes(letter)
                ? { sessionId: `d${day}`, studentId: `s${index}`, status: STATUS_OF[letter] }
                : [],
        ),
    );
    return { students, sessions, marks, rolls: buildRolls(sessions, marks, students) };
}

function viewOf(line) {
    const { rolls, students } = history([line]);
    return studentHistory(rolls, students[0]);
}

test.each([
    ['PPPPPPPAEE', '87.50%', false],
    ['PPPPA', '80.00%', false],
    ['EE', '—', false],
    ['', '—', false],
    ['--------PP', '100.00%', false],
    ['PLA', '66.67%', true],
])('%s has a rate of %s', (line, rate, atRisk) => {
    const { counts } = viewOf(line);
    expect([rateLabel(counts), isBelowGoal(counts)]).toEqual([rate, atRisk]);
});

test('a rate comes with its count, and with the way back to 80%', () => {
    expect(recoveryLabel(viewOf('PPPPPPAAAA').counts)).toBe('10 classes in a row to reach 80%');
    expect(missedLabel({ present: 58, late: 0, absent: 2, excused: 18 })).toBe('Missed 20 of 78, 18 excused');
});

test('a short rate never rounds up to 80% or 100%', () => {
    expect(
        [
            { present: 199, absent: 51 },
            { present: 299, absent: 1 },
        ].map((counts) => shortRateLabel({ ...emptyCounts(), ...counts })),
    ).toEqual(['79%', '99%']);
});

test('a weekday pattern needs five absences and several weekdays', () => {
    expect(viewOf('PPPPA--'.repeat(5)).pattern).toMatchObject({ weekday: 5, away: 5 });
    expect(viewOf('PPPPA--'.repeat(4)).pattern).toBeUndefined();
    expect(viewOf('----A--'.repeat(6)).pattern).toBeUndefined();
    expect(viewOf('AAAAA--').pattern).toBeUndefined();
});

test('the current run of absences stops at the last class attended', () => {
    expect(['APAE-A', 'AAL'].map((line) => viewOf(line).run)).toEqual([3, 0]);
});

test('a deleted student counts for nothing, rather than as present', () => {
    const { sessions, students } = history(['P', 'A']);
    expect(buildRolls(sessions, [], students.slice(0, 1))[0].counts.present).toBe(1);
});

test('a new roll lists those enrolled on its date, both ends included', () => {
    const students = [{ id: 'always' }, { id: 'joins', joinedOn: MONDAY }, { id: 'leaves', leftOn: MONDAY }];
    const listed = (days) =>
        studentsOnRoll(students, undefined, shiftDate(MONDAY, days), []).map(({ id }) => id);
    expect([-1, 0, 1].map(listed)).toEqual([
        ['always', 'leaves'],
        ['always', 'joins', 'leaves'],
        ['always', 'joins'],
    ]);
});

test('four taps go round the statuses and leave nothing to save', () => {
    let edits = NO_EDITS;
    const seen = [1, 2, 3, 4].map(
        () => markOf(undefined, (edits = cycleMark(undefined, edits, 'a')), 'a').status,
    );
    expect(seen).toEqual(['absent', 'late', 'excused', 'present']);
    expect(hasEdits(edits)).toBe(false);
});

test('"Mark all absent" leaves an excused student excused', () => {
    const students = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
    const edits = markAll(
        undefined,
        setMark(undefined, NO_EDITS, 'b', { status: 'excused' }),
        students,
        'absent',
    );
    expect(liveCounts(undefined, edits, students)).toEqual({ present: 0, absent: 2, late: 0, excused: 1 });
});

test('the list, calendar, register, student view and CSV agree on any history', () => {
    const countsOf = (letters) =>
        Object.fromEntries(
            Object.entries(STATUS_OF).map(([letter, status]) => [
                status,
                [...letters].filter((each) => each === letter).length,
            ]),
        );
    const anyLines = fc.integer({ min: 1, max: 31 }).chain((days) =>
        fc.array(fc.string({ unit: fc.constantFrom(...'PPALE-'), minLength: days, maxLength: days }), {
            minLength: 1,
            maxLength: 8,
        }),
    );
    fc.assert(
        fc.property(anyLines, (lines) => {
            const { rolls, students } = history(lines);
            const today = '2027-04-01';
            const calendar = calendarDays({
                course: { id: 'c', createdAt: 0 },
                daysOff: [],
                rolls,
                month: '2027-03',
                today,
            });
            const rows = registerRows(rolls, students, today);
            const csv = Papa.parse(toCsv(registerTable(rolls, rows)), { header: true, delimiter: ',' }).data;
            rolls.forEach((roll, day) => {
                expect(roll.counts).toEqual(countsOf(lines.map((line) => line[day])));
                expect(calendar.get(roll.date).roll).toBe(roll);
            });
            lines.forEach((line, index) => {
                expect(rows[index].counts).toEqual(countsOf(line));
                expect(studentHistory(rolls, students[index]).counts).toEqual(countsOf(line));
                expect(rolls.map(({ date }) => csv[index][date] || '-').join('')).toBe(line);
                expect(csv[index]['Rate (%)'] ? `${Number(csv[index]['Rate (%)']).toFixed(2)}%` : '—').toBe(
                    rateLabel(countsOf(line)),
                );
            });
            expect(pooledCounts(rolls)).toEqual(addCounts(rows.map(({ counts }) => counts)));
        }),
    );
});
