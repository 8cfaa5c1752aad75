import AxeBuilder from '@axe-core/playwright';
import { sampleYear } from '../../dev/sample/sampleYear';
import { TODAY } from '../support/smallSchool';
import { expect, test } from './fixtures';
import { TOUR, visit } from './tour';

const ODD = ` =<img src=x onerror="throw 1"> 'q' 🎒 مريم`;
const TEXT_FIELDS = [
    'lastName',
    'topic',
    'title',
    'text',
    'note',
    'notes',
    'label',
    'unit',
    'homework',
    'displayName',
];

const withOddText = (records) =>
    records.map(({ entity, record }) => ({
        entity,
        record: {
            ...record,
            ...Object.fromEntries(
                TEXT_FIELDS.filter((name) => name in record).map((name) => [name, record[name] + ODD]),
            ),
        },
    }));

const SETTINGS = {
    'light, on a phone': { options: {}, change: (records) => records },
    'dark, at a desk, with markup in the text': {
        options: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
        change: withOddText,
    },
};

async function seriousFindings(page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [setting, { options, change }] of Object.entries(SETTINGS)) {
    test.describe(setting, () => {
        test.use(options);

        test('no screen has a serious accessibility finding or a console error, and text stays text', async ({
            t,
            page,
        }) => {
            test.setTimeout(900_000);
            await page.goto('/');
            await t.sees('Sign in');
            expect.soft(await seriousFindings(page), 'sign-in').toEqual([]);
            await t.startWith((uid) => change(sampleYear(uid, TODAY)));
            for (const name of Object.keys(TOUR)) {
                await visit(t, name);
                expect.soft(await seriousFindings(page), name).toEqual([]);
                await expect(page.locator('img[src="x"]')).toHaveCount(0);
            }
        });
    });
}
