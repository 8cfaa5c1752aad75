import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../scripts/expo';
import { PROJECT_ID } from './ports';
import { checkPrerequisites } from './prerequisites';

function configFor({ app, websocket, ...ports }, host) {
    const emulators = Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host, port }]));
    return {
        firestore: { rules: 'firestore.rules' },
        functions: { source: 'dev/functions' },
        emulators: {
            ...emulators,
            firestore: { ...emulators.firestore, websocketPort: websocket },
            ui: { enabled: false },
            singleProjectMode: false,
        },
    };
}

/** Starts Auth, Firestore and Functions, and resolves to { stop, exited }. With `dataFolder`, accounts outlast a restart. */
export async function startEmulators({ name, ports, host = '127.0.0.1', dataFolder, env }) {
    await checkPrerequisites(ports);
    // The CLI takes paths only below its config file, so the file has to be in the root.
    const config = `.firebase.${name}.json`;
    writeFileSync(join(ROOT, config), JSON.stringify(configFor(ports, host)));
    const keeping = dataFolder
        ? [
              '--export-on-exit',
              dataFolder,
              ...(existsSync(join(ROOT, dataFolder)) ? ['--import', dataFolder] : []),
          ]
        : [];

    // Detached, so that Ctrl-C reaches it once, from `stop`. A second signal would skip the export.
    const child = spawn(
        'firebase',
        [
            'emulators:start',
            '--only',
            'auth,firestore,functions',
            '--project',
            PROJECT_ID,
            '--config',
            config,
            ...keeping,
        ],
        {
            cwd: ROOT,
            detached: true,
            stdio: ['ignore', 'pipe', 'pipe'],
            env: {
                ...process.env,
                ...env,
                METADATA_SERVER_DETECTION: 'none',
                FUNCTIONS_DISCOVERY_TIMEOUT: '60',
                NO_UPDATE_NOTIFIER: '1',
            },
        },
    );
    const exited = once(child, 'exit');
    async function stop() {
        if (!child.killed) child.kill('SIGINT');
        await exited;
    }
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
        process.on(signal, () => stop().then(() => process.exit(130)));

    mkdirSync(join(ROOT, '.cache'), { recursive: true });
    const logPath = `.cache/emulators-${name}.log`;
    const log = createWriteStream(join(ROOT, logPath));
    await new Promise((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
            stream.on('data', (chunk) => {
                log.write(chunk);
                if (String(chunk).includes('All emulators ready')) resolve();
            });
        }
        exited.then(() => reject(new Error(`The emulators didn’t start. ${logPath} says why.`)));
    });
    return { stop, exited };
}
