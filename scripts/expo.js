import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';

export const ROOT = dirname(__dirname);

/** Runs Expo's CLI, which needs no account and makes no calls of its own. */
export const spawnExpo = (args, env) =>
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: ROOT,
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    });

export async function exportApp(args, env) {
    const [status] = await once(spawnExpo(['export', ...args], env), 'exit');
    if (status !== 0) throw new Error('The export failed; Expo’s own message is above.');
}

/** Runs a script, and reports its failure as a plain message. */
export const runScript = (main) =>
    main().catch((error) => {
        console.error(`\n${error.message}`);
        process.exitCode = 1;
    });
