import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { startEmulators } from '../../dev/emulators';
import { TEST_PORTS } from '../../dev/ports';
import { exportApp, ROOT } from '../../scripts/expo';
import { tuneWebExport } from '../../scripts/tuneWebExport';

export const WEB_BUILD = join(ROOT, 'dev', 'dist');

/** The dev entry, optimised as a release is. */
export async function buildWebApp() {
    await exportApp(['--platform', 'web', '--output-dir', WEB_BUILD, 'dev']);
    tuneWebExport(WEB_BUILD);
}

/** Runs `job` with empty emulators and the web build being served. */
export async function withServers(job) {
    const emulators = await startEmulators({ name: 'test', ports: TEST_PORTS, env: { MODEL_BASE_URL: '' } });
    const server = createServer(sirv(WEB_BUILD, { single: true, dev: true })).listen(
        TEST_PORTS.app,
        '127.0.0.1',
    );
    try {
        await once(server, 'listening');
        return await job();
    } finally {
        server.close();
        await emulators.stop();
    }
}
