import { smallSchool } from '../support/smallSchool';
import { expect, test } from './fixtures';

test('checks 3, 4, 5 and 7: weights, a weighted average, a score out of range, and no daily log', async ({
    t,
    page,
}) => {
    const average = page.getByTestId('Average of Ana Rossi');
    const enter = async (label, score) => {
        await t.fill({ [label]: score });
        await page.keyboard.press('Enter');
    };
    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A', 'Grades');
    await expect(t.role('tab', 'Daily log')).toHaveCount(0);
    await t.tap('Set up evaluation');
    await t.fill({ 'Weight %': '30' });
    await t.sees('10% missing');
    await t.tap('Save evaluation');
    for (const [name, category, score] of [
        ['One', 'Tests', '8'],
        ['Two', 'Tests', '6'],
        ['Sheet', 'Homework', '10'],
    ]) {
        await t.tap('Add assessment');
        await t.fill({ Name: name });
        await t.choose(category);
        await t.tap('Save assessment');
        await t.doesNotSee('New assessment');
        await enter(`Ana Rossi, ${name}`, score);
        await expect(t.field(`Ben Okafor, ${name}`)).toBeFocused();
    }
    await t.sees(/10% missing/);
    await expect(average).toHaveText('—');

    await t.tap('Fix the weights');
    await t.fill({ 'Weight %': '40', Maximum: '7' });
    await t.tap('Save evaluation');
    await t.sees('2 scores already entered are outside 0 to 7');
    await t.fill({ Maximum: '10' });
    await t.tap('Save evaluation');
    await expect(average).toHaveText('8.20');

    await enter('Ana Rossi, One', '11');
    await t.sees(/Enter a score from 0 to 10/);
    await expect(t.field('Ana Rossi, One')).toHaveValue('8');
    // The correction replaces the old score rather than joining onto it.
    await page.keyboard.type('8');
    await expect(t.field('Ana Rossi, One')).toHaveValue('8');
    await enter('Ana Rossi, Two', '55');
    await enter('Ben Okafor, One', '3,5');
    await expect(page.getByTestId('Average of Ben Okafor')).toHaveText('3.50');
    await t.sees(/“55” wasn’t saved for Ana Rossi/);

    await t.tab('Analysis');
    await t.sees('Average 3.50 is below the pass mark of 5');
    await t.tap('Get AI insights');
    await t.sees('Check in with Ben in Maths 5A.');
    await t.tap('Export the report');
    expect(String((await t.download('Share as text')).bytes)).toContain('Term 1: 5.85');
});

test('check 6: logging a child twice on a date edits the entry, and three days of concern are noticed', async ({
    t,
}) => {
    await t.startWith(
        smallSchool({ level: 'preschool' }, ({ add, students }) => {
            for (const date of ['2027-01-07', '2027-01-08'])
                add('dailyLogs', {
                    studentId: students[0].id,
                    date,
                    ate: 'all',
                    mood: 'sad',
                    slept: false,
                    bathroomCount: 0,
                    accident: false,
                    notes: '',
                });
        }),
    );
    await t.tap(/^3 children not logged yet/);
    for (const name of ['All', 'Happy', 'No']) await t.choose(name);
    await t.tap('Save and next child');
    await t.sees('Ben Okafor');
    await t.tap('Back');
    await t.sees('2 children not logged yet');
    await t.openCourse('Maths 5A', 'Daily log');
    await t.tap(/^Ana Rossi.*Happy · Ate all/);
    await t.choose('None');
    await t.tap('Save');
    await expect(t.role('button', /^Today.*1 entry/)).toBeVisible();
    await t.tap('History of Ana Rossi');
    await t.sees('Change noticed');
    await expect(t.text(/^Happy · Ate/)).toHaveText([/Ate none/]);
});

test('an observation is drafted, edited, saved and deleted', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A');
    for (const name of [/^Ana Rossi/, 'Add observation']) await t.tap(name);
    await t.fill({ 'What did you notice?': 'helped Ben Okafor' });
    await t.tap('Improve with AI');
    await expect(t.field('What did you notice?')).toHaveValue(/about Ana: Helped Ben\./);
    await t.fill({ 'What did you notice?': 'Ana helps others.' });
    for (const name of ['Save observation', /^Ana helps others.*Drafted with AI/, 'Delete observation'])
        await t.tap(name);
    await t.sees('Observation deleted');
    await t.doesNotSee('Ana helps others.');
});

test('tasks sort by due time, and are completed and deleted', async ({ t }) => {
    await t.startWith(
        smallSchool({}, ({ add }) => add('tasks', { title: 'Task later', dueAt: '2027-01-12', done: false })),
    );
    await t.tap('New task');
    await t.fill({ Title: 'Task sooner', 'Due time': '09:00' });
    await t.tap('Save task');
    await expect(t.text(/^Task (sooner|later)/)).toHaveText(['Task sooner', 'Task later']);
    await t.sees('Overdue · Today 9:00');
    await t.tick('Done: Task sooner');
    await t.doesNotSee('Task sooner');
    await t.tab('Tasks');
    for (const name of [/^Task later/, 'Delete task']) await t.tap(name);
    await t.sees('Nothing to do');
});

test('a morning’s note is kept until the entry can be finished, and the next child starts from it', async ({
    t,
    page,
}) => {
    await t.startWith(smallSchool({ level: 'preschool' }));
    await t.tap(/^3 children not logged yet/);
    await t.fill({ Notes: 'Bumped knee at ten' });
    for (const name of ['Finish later', 'Pick a child']) await t.tap(name);
    await t.sees('Started, not saved yet');
    await page.reload();
    await t.tap('Log Ana');
    for (const choice of ['Some', 'Calm', 'No']) await t.choose(choice);
    await expect(t.field('Notes')).toHaveValue('Bumped knee at ten');
    for (const name of ['Save and next child', 'Meal, mood and sleep like Ana']) await t.tap(name);
    await expect(t.field('Notes')).toHaveValue('');
    await t.tap('Save');
    await expect(t.text('Calm · Ate some · No sleep')).toHaveCount(2);
});

test('a new scale’s pass mark follows its maximum until she chooses one', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A', 'Grades');
    await t.tap('Set up evaluation');
    await t.fill({ Maximum: '100' });
    await expect(t.field('Pass mark')).toHaveValue('50');
    await t.fill({ 'Pass mark': '40', Maximum: '90' });
    await expect(t.field('Pass mark')).toHaveValue('40');
});
