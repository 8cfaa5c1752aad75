import { smallSchool } from '../support/smallSchool';
import { expect, test } from './fixtures';
import { newLogin, teacherAt } from './teacher';

test('checks 1 and 2: a new teacher’s first day, found again after a reload and on a second device', async ({
    t,
    page,
    secondDevice,
}) => {
    const login = newLogin();
    await page.goto('/');
    await t.tap('Create an account');
    await t.fill({ 'Your name': 'Sam', Email: login.email, Password: login.password });
    await t.tap('Create account');
    await t.sees('No open tasks');
    await t.tap('Create your first course');
    await t.tap('Save course');
    await t.sees('Fill this in');
    await t.fill({ Name: 'Maths', Group: '5A' });
    await t.tap('Save course');

    await t.tap('Add student');
    for (const name of ['Ana', 'Ben', 'Cy']) {
        await t.fill({ 'First name': name, 'Last name': 'Lee' });
        await t.tap(name === 'Cy' ? 'Save student' : 'Save and add another');
        await t.sees(`${name} added`);
    }
    await t.tab('Attendance');
    await t.tap('Take attendance');
    await t.tap('Ben Lee, Present');
    await t.tap('Save attendance');

    await t.tab('Lessons');
    await t.tap('New lesson');
    await t.fill({ Topic: 'Volcanoes' });
    await t.tap('Generate');
    await t.sees(/^A suggestion/);
    await t.fill({ 'Objective 1': 'Draw a volcano' });
    await t.tap('Save lesson');
    await t.sees('Lesson saved');

    await t.backUp();
    await t.tap('Back');
    await secondDevice.signIn(login);
    for (const device of [t, secondDevice]) {
        await device.openCourse('Maths 5A', 'Attendance');
        await device.sees('2 present · 1 absent');
        await device.sees('66.67%');
        await device.tab('Lessons');
        await device.tap(/^Volcanoes/);
        await expect(device.field('Objective 1')).toHaveValue('Draw a volcano');
    }
});

test('sign-in says what is wrong, keeps what was typed, and can reset a password', async ({ t, page }) => {
    await page.goto('/');
    await t.fill({ Email: 'nobody@example.com', Password: 'wrong password' });
    await t.tap('Sign in');
    await t.sees('That email and password don’t match.');
    await page.route(/signInWithPassword/, (route) => route.abort());
    await t.tap('Sign in');
    await t.sees('Needs a connection');
    await t.tap('Forgot your password?');
    await t.tap('Send reset link');
    await t.sees('If nobody@example.com has an account, a reset link is on its way.');
});

test('check 9: offline, unopened screens work, and a task reaches a second device after reconnecting', async ({
    t,
    page,
    context,
    secondDevice,
}) => {
    const [login] = await Promise.all([
        t.startWith(smallSchool()),
        page.waitForEvent('requestfinished', {
            predicate: (request) => request.url().includes('buildDeck'),
            timeout: 60_000,
        }),
    ]);
    await context.setOffline(true);
    await t.tap('New task');
    await t.fill({ Title: 'Order glue' });
    await t.role('button', 'Save task').dblclick();
    await t.tab('Reports');
    await t.sees('Needs a connection');
    await t.tab('Today');
    await t.tap('Settings');
    await t.sees('1 change waiting');
    await t.tap('Sign out');
    await t.sees(/1 change not backed up/);
    await t.tap('Close');
    await context.setOffline(false);
    await t.sees('All changes backed up');
    await secondDevice.signIn(login);
    await expect(secondDevice.text('Order glue')).toHaveCount(1);
});

test('the app opens from its files when Firebase can’t be reached', async ({ t, page }) => {
    await t.startWith(smallSchool());
    await page.route(/emulatorBackend/, (route) => route.abort());
    await page.reload();
    await t.tap('Take attendance');
    await t.tap('Save attendance');
    await t.sees('3 of 3');
});

test('a first sync shows progress, never the empty state', async ({ t, page }) => {
    const held = [];
    await page.route(/runQuery/, (route) => held.push(route));
    const starting = t.startWith(smallSchool());
    await t.sees('Fetching your records');
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await t.doesNotSee('Create your first course');
    await page.unrouteAll();
    await starting;
    await t.sees('Maths 5A');
});

test('one tab at a time holds the account, and hands over its unsaved taps', async ({ t, context }) => {
    await t.startWith(smallSchool());
    await t.tap('Take attendance');
    await t.tap('Ana Rossi, Present');
    const other = teacherAt(await context.newPage());
    await other.page.goto('/');
    await other.tap('Use here');
    await other.sees('Not saved');
    await t.sees('Bellbook is open in another tab');
});

test('a full disk is reported, and the input is kept for another try', async ({ t, page }) => {
    await t.startWith(smallSchool());
    await t.tap('New task');
    await t.fill({ Title: 'Order glue' });
    const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await t.tap('Save task');
    await t.sees(/^Couldn’t save on this device/);
    await put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
    await t.tap('Save task');
    await t.sees('Order glue');
});

test('after a sign-out, the next account opens on its own Today', async ({ t }) => {
    await t.startWith(smallSchool());
    for (const name of ['Settings', 'Sign out']) await t.tap(name);
    await t.startWith(() => []);
    await t.sees('Create your first course');
});

test('going back asks before dropping typed work', async ({ t, page }) => {
    await t.startWith(smallSchool());
    await t.tap('New task');
    await t.fill({ Title: 'Half typed' });
    await page.goBack();
    await t.tap('Keep editing');
    await expect(t.field('Title')).toHaveValue('Half typed');
    await t.tap('Back');
    await t.tap('Discard');
    await t.sees('No open tasks');
});

test('the browser’s Back closes a sheet and stays on the screen under it', async ({ t, page }) => {
    await t.startWith(smallSchool());
    for (const name of ['Take attendance', 'Roll menu']) await t.tap(name);
    await t.sees('This roll');
    const devtools = await page.context().newCDPSession(page);
    // page.goBack() would wait for a navigation that never comes.
    const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
    await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    await t.doesNotSee('This roll');
    await t.tap('Save attendance');
    await t.sees('3 of 3');
});

test('a first sync that is blocked says so, and recovers', async ({ t, page }) => {
    const firestore = `**/v1/projects/*/databases/**`;
    await page.route(firestore, (route) => route.fulfill({ status: 503 }));
    const starting = t.startWith(smallSchool());
    await t.sees('Couldn’t fetch your records');
    await page.unroute(firestore);
    await starting;
    await t.sees('Maths 5A');
});

test('a teacher exports her data, then deletes her account and the device’s copy', async ({ t, page }) => {
    const login = await t.startWith(
        smallSchool({ archived: true }, ({ roll }) => roll('2027-01-04', ['absent'])),
    );
    await page.goto('/settings');
    const { records } = JSON.parse((await t.download(/^Export my data/)).bytes);
    expect([records.courses.length, records.students.length, records.attendanceMarks.length]).toEqual([
        1, 3, 1,
    ]);

    await t.tap('Delete account');
    await t.fill({ Password: 'not it' });
    await t.tap('Delete everything');
    await t.sees(/don’t match/);
    await t.fill({ Password: login.password });
    await t.tap('Delete everything');
    await t.fill({ Email: login.email, Password: login.password });
    await t.tap('Sign in');
    await t.sees(/don’t match/);
    const filesLeft = await page.evaluate(async () => {
        const done = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        return done(
            (await done(indexedDB.open('bellbook'))).transaction('files').objectStore('files').count(),
        );
    });
    expect(filesLeft).toBe(0);
});
