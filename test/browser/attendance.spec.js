import { sampleYear } from '../../dev/sample/sampleYear';
import { MONDAYS_AND_WEDNESDAYS as slots, smallSchool, TODAY } from '../support/smallSchool';
import { expect, test } from './fixtures';

const withHistory = smallSchool({ slots }, ({ roll }) => {
    roll('2026-12-16');
    roll('2027-01-04', ['absent', 'late']);
    roll('2027-01-06', ['absent']);
});

test('a sign-in sheet: mark all absent, Undo, Here, and a late arrival with a note', async ({ t }) => {
    await t.startWith(withHistory);
    await t.tap('Take attendance');
    await t.sees('Back after 2 absences');
    for (const status of ['Present', 'Absent', 'Late']) await t.tap(`Chloé Martin, ${status}`);
    const markAllAbsent = async () => {
        await t.tap('Roll menu');
        await t.tap(/^Mark all absent/);
        await expect(t.role('img', '2 absent')).toBeVisible();
        await expect(t.role('img', '1 excused')).toBeVisible();
    };
    await markAllAbsent();
    await t.tap('Undo');
    await expect(t.role('img', '2 present')).toBeVisible();
    await markAllAbsent();
    await t.tap('Here: Ana Rossi');
    await t.tap('Search');
    await t.fill({ 'Search students': 'oka' });
    await t.doesNotSee('Ana Rossi');
    await t.tap('More for Ben Okafor');
    await t.choose('Late');
    await t.fill({ 'Minutes late': '10', Note: 'bus' });
    await t.tap('Done');
    await t.sees('10 min · bus');
    await t.tap('Save attendance');
    await t.sees('2 of 3');
});

test('a lecture signs in by name and Enter, carries on after a save, and adds a late joiner', async ({
    t,
    page,
}) => {
    await t.startWith(
        smallSchool({}, ({ add }) => {
            for (let index = 0; index < 47; index += 1)
                add('students', { firstName: 'Sam', lastName: `Number${index}`, notes: '', active: true });
        }),
    );
    for (const name of ['Take attendance', 'Roll menu', /^Mark all absent/, 'Search']) await t.tap(name);
    await t.field('Search students').pressSequentially('rossi\noka');
    await t.tap('Here: Ben Okafor');
    await expect(t.field('Search students')).toBeFocused();
    await t.sees('2 present · 48 absent');
    await t.tap('Save attendance');

    for (const name of [/Maths 5A.*50 students/, 'Add student']) await t.tap(name);
    await t.fill({ 'First name': 'Zeno', 'Last name': 'Late' });
    await t.tap('Save student');
    await t.fill({ 'Search students': 'zeno' });
    await t.sees('Zeno Late');
    await t.doesNotSee('Ana Rossi');
    await page.goto('/');
    await t.tap('Edit attendance');
    await t.sees('Zeno Late is not on this roll');
    for (const name of ['Add to this roll', 'Here: Chloé Martin', 'Save attendance']) await t.tap(name);
    await t.sees('4 of 51');
});

test('unsaved taps survive a killed app, and a deleted roll comes back with Undo', async ({ t, page }) => {
    await t.startWith(smallSchool());
    await t.tap('Take attendance');
    await t.tap('Ben Okafor, Present');
    await t.tap('Back');
    await t.sees('Not saved');
    await page.reload();
    await t.tap('Take attendance');
    await t.tap('Save attendance');
    await t.tap('Edit attendance');
    await t.tap('Roll menu');
    await t.tap('Delete this roll');
    await t.sees('Roll deleted');
    await t.doesNotSee('2 of 3');
    await t.undoFromToast();
    await t.sees('2 of 3');
});

test.describe('in Los Angeles', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('an evening roll has the local date, and keeps it past midnight while Today moves on', async ({
        t,
        page,
    }) => {
        await page.clock.setSystemTime('2027-01-11T17:30:00-08:00');
        await t.startWith(smallSchool());
        await t.tap('Take attendance');
        await expect(page).toHaveURL(/2027-01-11$/);
        await page.clock.fastForward('07:00:00');
        await t.sees('Yesterday');
        await t.tap('Save attendance');
        await t.sees(/^Tuesday,? 12 January$/);
        await t.openCourse('Maths 5A', 'Attendance');
        await expect(t.role('button', /^Yesterday.*3 present/)).toBeVisible();
    });
});

test('missed rolls are offered one at a time', async ({ t }) => {
    await t.startWith(smallSchool({ slots, createdAt: 0, startsOn: '2026-12-30' }));
    await t.sees(/^No roll for Maths 5A on Wed,? 6 Jan, and 2 more$/);
    await t.tap('Skip');
    await t.tap('No class');
    await t.sees(/30 Dec$/);
    await t.tap('Take it');
    await t.tap('Save attendance');
    await t.sees('Attendance saved');
    await t.doesNotSee(/^No roll/);
    await t.openCourse('Maths 5A', 'Attendance');
    await t.choose('Calendar');
    await expect(t.role('button', / 4 January, day off/)).toBeVisible();
    await expect(t.role('button', / 6 January, no roll taken/)).toBeVisible();
});

test('the register edits a mark, narrows to a month, and is shared and printed', async ({ t }) => {
    await t.startWith(withHistory);
    await t.openCourse('Maths 5A', 'Attendance');
    await t.sees('77.78%');
    await t.tap(/^This school year/);
    await t.tap('This month');
    await t.sees('66.67%');
    await t.choose('Register');
    await t.tap(/^Ana Rossi, Monday.*Absent/);
    await t.choose('Excused');
    await t.tap('Save mark');
    await t.sees('Mark saved');
    await t.tap('Share the register');
    const csv = String((await t.download(/^Share as CSV/)).bytes).split('\r\n');
    expect(csv.slice(1)).toEqual([
        'Rossi,Ana,E,A,0,1,0,1,0',
        'Okafor,Ben,L,P,1,0,1,0,100',
        'Martin,Chloé,P,P,2,0,0,0,100',
    ]);
    await t.tap('Share the register');
    expect((await t.print(/^Print January 2027/)).text).toMatch(/Ana Rossi\s*E\s*A/);
});

test('"which days did my child miss?" takes two taps', async ({ t }) => {
    await t.startWith(withHistory);
    await t.tap(/Maths 5A.*3 students/);
    await t.tap(/^Ana Rossi/);
    for (const words of [
        '33.33%',
        'Missed 2 of 3',
        '7 classes in a row to reach 80%',
        'Away for the last 2 classes',
        /^Wednesday,? 6 January$/,
    ])
        await t.sees(words);
    await t.tap('Attendance report');
    const { text } = await t.print(/^Print the report/);
    expect([text.includes('4 Jan 2027'), text.includes('Ben')]).toEqual([true, false]);
});

test('a student at risk over the year stays flagged in a good month', async ({ t }) => {
    await t.startWith(
        smallSchool({ slots }, ({ roll }) => {
            roll('2026-12-16', ['absent']);
            roll('2027-01-04');
        }),
    );
    for (const name of [/Maths 5A.*3 students/, /^Ana Rossi/, /This school year/, 'This month'])
        await t.tap(name);
    for (const words of ['Missed 0 of 1', 'At risk', 'Attendance 50.00% is below 80% (missed 1 of 2)'])
        await t.sees(words);
});

test('a long list draws the rest as it is scrolled, and a search starts again from the top', async ({
    t,
    page,
}) => {
    await t.startWith((uid) => sampleYear(uid, TODAY));
    await t.openCourse('Maths 5A', 'Lessons');
    await t.role('button', 'Copy unit Fractions 5').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(t.role('button', 'Copy unit Fractions')).toBeInViewport({ timeout: 300 });
    }).toPass();
    await t.fill({ 'Search lessons': 'fractions' });
    await expect(t.role('button', 'Copy unit Fractions 5')).toBeInViewport();
});

test('a long register opens on the latest day, and scrolls under its names and dates', async ({
    t,
    page,
}) => {
    await t.startWith((uid) => sampleYear(uid, TODAY));
    await t.openCourse('Maths 5A', 'Attendance');
    await t.choose('Register');
    await expect(t.role('button', /^Amara.* 8 January/)).toBeInViewport();
    await page
        .getByRole('group', { name: 'Register' })
        .evaluate((grid) => grid.scrollTo(0, grid.scrollHeight));
    await expect(t.role('button', /^Zoë.* 21 September/)).toBeInViewport();
    await expect(t.text(/^Zoë \w\.$/)).toBeInViewport();
    await expect(t.text(/^Mon\s21\sSep/)).toBeInViewport();
});
