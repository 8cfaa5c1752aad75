import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';

const PROGRAMS = [
    { command: 'java -version', least: 17, name: 'Java 17, which the Firestore emulator runs on' },
    {
        command: 'firebase --version',
        least: 14,
        name: 'the Firebase CLI 14 (npm install -g firebase-tools@14)',
    },
];

const answers = (host, port) =>
    new Promise((resolve) => {
        const socket = connect({ host, port }, () => resolve(Boolean(socket.destroy())));
        socket.on('error', () => resolve(false));
    });

/** Rejects with a plain message if a program is missing or a port is taken. */
export async function checkPrerequisites(ports) {
    for (const { command, least, name } of PROGRAMS) {
        const { status, stdout, stderr } = spawnSync(command, { shell: true, encoding: 'utf8' });
        if (status !== 0 || Number(/(?:^|")(\d+)[."]/m.exec(stdout + stderr)?.[1]) < least)
            throw new Error(`Bellbook needs ${name}. Install it, then run this again.`);
    }
    for (const [name, port] of Object.entries(ports)) {
        if ((await answers('127.0.0.1', port)) || (await answers('::1', port)))
            throw new Error(
                `Port ${port} (${name}) is in use. Stop whatever is using it, then run this again.`,
            );
    }
}
