import { changeNoticed, timelineOf, unloggedChildren } from '../dailyLog';

const DAYS = {
    h: { mood: 'happy', ate: 'all' },
    t: { mood: 'tired', ate: 'some' },
    s: { mood: 'sad', ate: 'all' },
    u: { mood: 'upset', ate: 'all' },
    n: { mood: 'calm', ate: 'none' },
};
const logs = (letters) =>
    [...letters].map((letter, index) => ({ date: `2027-01-${10 + index * 3}`, ...DAYS[letter] }));

test.each([
    ['sun', true],
    ['hsss', true],
    ['su', false],
    ['sts', false],
    ['sssh', false],
])('%s: change noticed is %s', (letters, expected) => {
    expect(changeNoticed(logs(letters))).toBe(expected);
});

test('an earlier run stays marked in the timeline', () => {
    expect(timelineOf(logs('sunshs')).map(({ inRun }) => inRun)).toEqual([
        false,
        false,
        true,
        true,
        true,
        true,
    ]);
});

test('a child who is away, logged or not yet enrolled is not waiting to be logged', () => {
    const date = '2027-01-11';
    const students = [
        { id: 'absent' },
        { id: 'excused' },
        { id: 'late' },
        { id: 'logged' },
        { id: 'joins', joinedOn: '2027-02-01' },
    ];
    const roll = { marks: new Map(['absent', 'excused', 'late'].map((status) => [status, { status }])) };
    expect(unloggedChildren({ students, roll, date, logs: [{ studentId: 'logged', date }] })).toEqual([
        { id: 'late' },
    ]);
});
