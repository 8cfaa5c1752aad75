import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = '.cache/release';
const SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'a-real-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

const build = (settings) =>
    spawnSync('npm', ['run', 'build', '--', '--output-dir', OUTPUT, '--source-maps'], {
        encoding: 'utf8',
        env: { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined, ...settings },
    });

test('a missing Firebase setting is named', () => {
    expect(build({ ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('Set EXPO_PUBLIC_FIREBASE_APP_ID in'),
    });
});

describe('the release', () => {
    beforeAll(() => {
        const { status, stdout, stderr } = build(SETTINGS);
        if (status !== 0) throw new Error(stdout + stderr);
    }, 1_500_000);

    test('for the web asks for its first bundle to be compiled as it downloads', () => {
        const [, bundle] = /<script src="(.+?)"/.exec(readFileSync(join(OUTPUT, 'index.html'), 'utf8'));
        expect(readFileSync(join(OUTPUT, bundle), 'utf8').split('\n', 1)).toEqual([
            '//# allFunctionsCalledOnLoad',
        ]);
    });

    test.each(['web', 'android', 'ios'])(
        'for %s holds the app and its settings, and nothing from dev/ or the server',
        (platform) => {
            const folder = join(OUTPUT, '_expo/static/js', platform);
            const contents = (isMap) =>
                readdirSync(folder)
                    .filter((name) => name.endsWith('.map') === isMap)
                    .map((name) => readFileSync(join(folder, name), 'utf8'));
            const own = contents(true)
                .flatMap((map) => JSON.parse(map).sources)
                .filter((source) => !source.includes('node_modules'));
            expect(own).toContainEqual(expect.stringContaining('RollScreen.js'));
            expect(own.filter((source) => /^\/?(dev|test|functions(?!\/common))\//.test(source))).toEqual([]);
            expect(
                contents(false)
                    .join()
                    .match(/a-real-project|demo-bellbook|teacher@example|stand-in/g),
            ).toEqual(['a-real-project']);
        },
    );
});
