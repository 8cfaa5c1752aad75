// npm test runs every stage. To run some, name them: npm test -- unit browser
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runScript } from '../scripts/expo';
import { launchOptions } from './support/browser';
import { buildWebApp, withServers } from './support/servers';

const STAGES = {
    lint: { command: 'npm run -s lint' },
    unit: { command: 'jest --selectProjects unit' },
    phone: { command: 'jest --selectProjects ios android' },
    bundles: { command: 'jest --selectProjects bundles' },
    emulator: { command: 'jest --selectProjects emulator', needsServers: true },
    browser: { command: 'playwright test', needsServers: true },
};

async function runStages(names) {
    for (const name of names) {
        console.log(`\n== ${name}`);
        const [status] = await once(spawn(STAGES[name].command, { shell: true, stdio: 'inherit' }), 'exit');
        if (status !== 0) throw new Error(`The ${name} stage failed.`);
    }
}

runScript(async () => {
    const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
    if (!names.every((name) => STAGES[name]))
        throw new Error(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
    // Fails now, rather than minutes in, if there is no Chromium.
    if (names.includes('browser')) launchOptions();

    await runStages(names.filter((name) => !STAGES[name].needsServers));
    if (names.includes('browser')) await buildWebApp();
    const served = names.filter((name) => STAGES[name].needsServers);
    if (served.length > 0) await withServers(() => runStages(served));
    console.log(`\nstages: ${names.length} passed, 0 failed`);
});
