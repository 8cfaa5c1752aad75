import { smallSchool } from '../support/smallSchool';
import { workbookOf } from '../support/workbook';
import { test } from './fixtures';

async function pick(t, button, name, buffer, mimeType = 'application/octet-stream') {
    const [chooser] = await Promise.all([t.page.waitForEvent('filechooser'), t.tap(button)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(buffer) });
}

test('an A/B timetable decides when the next class is', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A');
    await t.tap('Edit course');
    await t.tap(/^Add class times/);
    await t.tick('Mon');
    await t.fill({ Starts: '11:00' });
    await t.choose('Week B');
    await t.tap('Done');
    await t.sees('11:00–11:45 · Week B');
    await t.tap('Save course');
    await t.sees('Course saved');
    await t.tap('Back');
    await t.tab('Today');
    await t.sees(/^Next: Maths 5A · Mon,? 18 Jan · 11:00$/);
});

test('a course starts from another’s students, is archived and restored, and is deleted', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.tab('Courses');
    await t.tap('New course');
    await t.fill({ Name: 'Science' });
    await t.tap(/^Start from another/);
    await t.tap('Maths 5A');
    await t.tap('Save course');
    await t.sees('Chloé Martin');
    await t.tap('Edit course');
    await t.tap('Archive course');
    await t.sees('Course archived');
    await t.page.goto('/courses');
    await t.tap('Archived courses (1)');
    await t.tap(/^Science.*3 students/);
    await t.tap('Edit course');
    await t.tap('Restore course');
    await t.tap('Delete course');
    await t.tap('Delete for good');
    await t.sees('Maths 5A');
    await t.doesNotSee('Science');
});

test('pasted names and files end in the same review list', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A');
    await t.tap('Import a list');
    await t.fill({ 'Names, one on each line': '1. Fink, Iris\n2. Ana Rossi\n3. Kim Daniel' });
    await t.tap('Review names');
    await t.sees('Already in this course');
    await t.tap('Swap or remove Kim Daniel');
    await t.tap('Swap first and last name');
    await t.tap('Confirm 2 students');
    await t.sees('Daniel Kim');

    await t.tap('Import a list');
    await t.choose('File');
    await pick(t, 'Pick a file', 'list.pdf', '%PDF');
    await t.sees(/can’t read .pdf files/);
    await pick(
        t,
        'Pick a file',
        'list.xlsx',
        workbookOf([
            ['Novak', 'Vera', 'Red'],
            ['Sato', 'Hana', 'Blue'],
        ]),
    );
    await t.page.getByRole('radio', { name: 'Vera, Hana' }).first().click();
    await t.choose('Novak, Sato');
    await t.tap('Review names');
    await t.tap('Confirm 2 students');
    await t.sees('Vera Novak');
});

test('check 10: a photo of five typed names, with one unticked, adds four students', async ({
    t,
    context,
}) => {
    const paper = await context.newPage();
    const blank = await paper.screenshot();
    await paper.setContent(
        '<p style="font: 32px/2 sans-serif; margin: 30px">Laura Bennett<br>Oscar Medina<br>Hannah Weber<br>Peter Novak<br>Grace Turner</p>',
    );
    const photo = await paper.screenshot();
    await paper.close();

    await t.startWith(smallSchool());
    await t.openCourse('Maths 5A');
    await t.tap('Add student');
    await t.tap('Import from photo');
    await pick(t, 'Choose from library', 'blank.png', blank, 'image/png');
    await t.sees('No names found');
    await pick(t, 'Take a photo', 'list.png', photo, 'image/png');
    await t.tick('Add Peter Novak');
    await t.tap('Confirm 4 students');
    for (const words of [
        'Elementary · 7 students',
        'Laura Bennett',
        'Oscar Medina',
        'Hannah Weber',
        'Grace Turner',
    ])
        await t.sees(words);
});
