import { MONDAYS_AND_WEDNESDAYS as slots, smallSchool, TODAY } from '../support/smallSchool';
import { expect, test } from './fixtures';

const withUnit = smallSchool({ slots }, ({ lesson, roll, addCourse }) => {
    lesson('Halves', '2027-01-06', { taught: true, homework: 'Fold with Ben', context: 'PRIVATE' });
    lesson('Thirds', TODAY, { unit: 'Fractions', context: 'PRIVATE' });
    lesson('Quarters', '2027-01-13', { unit: 'Fractions' });
    roll('2027-01-06', ['absent', 'excused']);
    addCourse({ group: '5B', slots: [{ weekday: 4, start: '09:00', end: '09:45' }] });
});

test('from Today to a saved plan in three taps, and no last name, id or birth date leaves the device', async ({
    t,
    page,
}) => {
    await t.startWith(
        smallSchool({ slots }, ({ lesson }) =>
            lesson('Halves', '2027-01-06', { context: 'Okafor helps Rossi, Ana.' }),
        ),
    );
    await t.tap(/Plan it$/);
    await expect(t.field('Topic')).toBeFocused();
    await page.keyboard.type('Thirds');
    const [request] = await Promise.all([page.waitForRequest(/generateLessonPlan/), t.tap('Generate')]);
    expect(request.postDataJSON()).toEqual({
        data: { topic: 'Thirds', gradeLevel: 'Grade 5', context: 'Ben helps Ana.', durationMin: 45 },
    });
    await t.tap('Save lesson');
    await expect(t.role('button', /^Thirds.*Bring: /)).toBeVisible();
});

test('check 8: with the assistant unreachable the inputs stay, and a late reply overwrites nothing', async ({
    t,
    page,
}) => {
    const inputs = {
        Topic: 'Volcanoes',
        'Grade level': 'Year 6',
        Context: 'No lab',
        'Duration in minutes': '50',
    };
    await t.startWith(smallSchool());
    await t.tap(/Plan it$/);
    await t.fill(inputs);
    await page.route(/generateLessonPlan/, (route) => route.abort());
    await t.tap('Generate');
    await t.sees("Couldn't generate; try again");
    for (const [label, value] of Object.entries(inputs)) await expect(t.field(label)).toHaveValue(value);

    const held = [];
    await page.route(/generateLessonPlan/, (route) => held.push(route));
    for (const name of ['Generate', 'Cancel', 'Blank', 'Add objective']) await t.tap(name);
    await t.fill({ 'Objective 1': 'My own' });
    await Promise.all([
        page.waitForEvent('requestfinished', (request) => request === held[0].request()),
        held[0].continue(),
    ]);
    await t.tap('Back');
    await page.reload();
    await t.tap(/^Volcanoes.*Not saved/);
    await expect(t.field('Objective 1')).toHaveValue('My own');
    await expect(t.field('Objective 2')).toHaveCount(0);
});

test('a silent assistant is given up on after 30 seconds', async ({ t, page }) => {
    await t.startWith(smallSchool());
    await page.route(/generateLessonPlan/, () => {});
    await t.tap(/Plan it$/);
    await t.fill({ Topic: 'Volcanoes' });
    await Promise.all([page.waitForRequest(/generateLessonPlan/), t.tap('Generate')]);
    await page.clock.fastForward(20_000);
    await t.sees('Drafting your lesson');
    await page.clock.fastForward(10_000);
    await t.sees("Couldn't generate; try again");
    await expect(t.field('Topic')).toHaveValue('Volcanoes');
});

test('a template is reordered, fitted, revised and undone', async ({ t, page }) => {
    await t.startWith(smallSchool({ slots }));
    for (const name of [/Plan it$/, 'Template']) await t.tap(name);
    await t.sees('Fill this in');
    await t.fill({ Topic: 'Poems' });
    for (const name of ['Template', /^Workshop/, 'Move or remove activity 1', 'Move down']) await t.tap(name);
    await expect(t.field('Activity 1 title')).toHaveValue('Work time');

    await page.getByTestId('Drag Activity 2').hover();
    const { x, y } = await page.getByTestId('Drag Activity 1').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 10, { steps: 8 });
    await page.mouse.up();
    await expect(t.field('Activity 1 title')).toHaveValue('Mini-lesson');

    await t.fill({ 'Activity 1 minutes': '14' });
    await t.sees('50 min planned, 5 over');
    await t.tap('Fit to duration');
    await t.sees('45 min planned');
    for (const name of ['Revise activities', 'Harder', 'Accept']) await t.tap(name);
    await expect(t.field('Activity 1 description')).toHaveValue(/harder/);
    await t.tap('Undo');
    await expect(t.field('Activity 1 description')).toHaveValue('Teach one move, with a model.');
    await t.sees('There is no objective yet.');
    await t.tap('Save lesson');
    await t.sees('Lesson saved');
});

test('the week pushes back with one Undo, and a cancelled class offers the same', async ({ t }) => {
    await t.startWith(withUnit);
    await t.tab('Planner');
    await t.tap('More for Thirds');
    await t.tap(/^Push back/);
    await t.sees('1 of 3 classes planned');
    await t.undoFromToast();
    await t.sees('2 of 3 classes planned');
    await t.tab('Today');
    for (const name of ['More for Maths 5A', 'Cancel this class', 'Push back']) await t.tap(name);
    await t.sees('Pushed back 2 lessons');
    await t.tab('Planner');
    await t.sees('No class · Maths 5A');
    await t.openCourse('Maths 5A', 'Lessons');
    await expect(t.role('button', /^Quarters.*18 Jan/)).toBeVisible();
});

test('a unit is copied onto another course’s free classes, then filtered, searched and deleted', async ({
    t,
}) => {
    await t.startWith(withUnit);
    await t.tab('Planner');
    await t.tab('All lessons');
    await t.tap('Copy unit Fractions');
    await t.tick('Maths 5B');
    for (const name of ['Copy', 'Course: All courses', 'Maths 5B']) await t.tap(name);
    await t.fill({ 'Search lessons': 'explain quart' });
    await t.doesNotSee('Thirds');
    await expect(t.role('button', /^Quarters.*21 Jan/)).toBeVisible();
    for (const name of ['More for Quarters', 'Delete']) await t.tap(name);
    await t.sees('No lesson has those words');
    await t.undoFromToast();
    await t.sees('Quarters');
});

test('teaching keeps time while locked, and carries what is left into the next lesson', async ({
    t,
    page,
}) => {
    await t.startWith(withUnit);
    for (const name of ['Teach', 'Next activity']) await t.tap(name);
    await page.clock.fastForward('10:01');
    for (const name of ['Take attendance', 'Save attendance']) await t.tap(name);
    await expect(page.getByRole('timer')).toHaveText(/^4:\d\d$/);
    await t.tap('Mark taught');
    await t.fill({ Reflection: 'Too quick' });
    await t.tick('Needs reteaching');
    await t.tap('Mark taught');
    await t.tab('Planner');
    await t.sees('Reteach');
    await t.tap(/^Quarters/);
    await expect(t.field('Activity 1 title')).toHaveValue('Exit ticket');
});

test('a plan knows who missed it, and the pages handed over hold nothing private', async ({ t }) => {
    await t.startWith(withUnit);
    await t.sees('Ana and Ben missed “Halves”.');
    for (const name of [/Maths 5A.*3 students/, /^Ana Rossi/, 'Share catch-up sheet']) await t.tap(name);
    const sheet = await t.print(/^Print the sheet/);
    expect(sheet.text).toContain('Fold with a classmate');
    await t.tick(/^Halves/);
    await t.sees('Caught up');
    for (const name of ['Back', 'Back']) await t.tap(name);
    await t.sees('Ben missed “Halves”.');

    await t.tab('Planner');
    for (const name of ['Print or hand over', 'Substitute pack']) await t.tap(name);
    await t.fill({ 'Note for the substitute': 'Keys are in the office' });
    const pack = await t.print(/^Print the pack/);
    expect(pack.text).toMatch(/10:00–10:45.*Keys are in the office.*Explain Thirds.*Chloé Martin/s);
    expect(pack.text + sheet.text).not.toContain('PRIVATE');
});
