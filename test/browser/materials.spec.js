import { strFromU8, unzipSync } from 'fflate';
import { smallSchool, TODAY } from '../support/smallSchool';
import { expect, test } from './fixtures';

test('check 11: a presentation built on a lesson exports one slide for each item', async ({ t }) => {
    await t.startWith(smallSchool({}, ({ lesson }) => lesson('Thirds', TODAY)));
    for (const name of [/^Thirds/, 'Make a material']) await t.tap(name);
    await t.choose('Presentation');
    for (const name of ['Generate', 'Move or remove slide 2', 'Remove', 'Add slide']) await t.tap(name);
    await t.fill({ 'Slide 4 title': 'À bientôt' });
    for (const name of ['Move or remove slide 4', 'Move up', 'Save material', /^Thirds.*4 slides/])
        await t.tap(name);

    const { name, bytes } = await t.download('Export .pptx');
    const slides = Object.entries(unzipSync(bytes)).filter(([path]) => /slides\/slide\d+\.xml$/.test(path));
    expect(name).toBe('Thirds.pptx');
    expect(slides.map(([, xml]) => /<a:t>(.*?)</.exec(strFromU8(xml))[1])).toEqual([
        'Thirds',
        'Fold',
        'À bientôt',
        'Exit ticket',
    ]);
});

test('an image is kept in the MediaStore, and is unavailable where the file is missing', async ({
    t,
    secondDevice,
}) => {
    const login = await t.startWith(smallSchool());
    await t.page.goto('/planner?view=materials');
    await t.tap('New material');
    await t.choose('Image');
    await t.fill({ 'What should it cover?': 'A leaf' });
    for (const name of ['Generate', 'Save material', /^A leaf/, 'Delete material']) await t.tap(name);
    await t.sees('Material deleted');
    await t.undoFromToast();
    await t.tap(/^A leaf/);
    expect(String((await t.download('Share')).bytes.subarray(1, 4))).toBe('PNG');

    const address = t.page.url();
    await t.backUp();
    await secondDevice.signIn(login);
    await secondDevice.page.goto(address);
    await secondDevice.sees('File unavailable');
});

test('a worksheet is edited and printed', async ({ t }) => {
    await t.startWith(smallSchool());
    await t.page.goto('/material');
    await t.fill({ 'What should it cover?': 'Magnets' });
    await t.tap('Generate');
    await t.fill({ Worksheet: 'Is 2 < 3?' });
    await t.tap('Print or share');
    expect((await t.print(/^Print the worksheet/)).text).toMatch(/Magnets.*Is 2 < 3\?/s);
});
