// npm run dev: the emulators, the test login and the app. Add `-- --lan` to reach them from a phone.
import { once } from 'node:events';
import { runScript, spawnExpo } from '../scripts/expo';
import { dateOf } from '../src/utils/common/dates';
import { startEmulators } from './emulators';
import { DEV_PORTS } from './ports';
import { sampleYear } from './sample/sampleYear';
import { createAccount, uploadRecords } from './sample/seed';
import { TEST_LOGIN } from './testLogin';

runScript(async () => {
    const lan = process.argv.includes('--lan');
    console.log('Starting the Firebase emulators…');
    const emulators = await startEmulators({
        name: 'dev',
        ports: DEV_PORTS,
        host: lan ? '0.0.0.0' : undefined,
        dataFolder: 'dev/.emulator-data',
    });
    try {
        const uid = await createAccount(DEV_PORTS, TEST_LOGIN);
        if (uid) await uploadRecords(DEV_PORTS, uid, sampleYear(uid, dateOf(Date.now())));
        console.log(
            `\nBellbook: http://localhost:${DEV_PORTS.app}\nTest login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}\nCtrl-C stops everything.\n`,
        );

        const expo = spawnExpo(
            ['start', 'dev', '--port', String(DEV_PORTS.app), lan ? '--lan' : '--localhost'],
            { EXPO_PUBLIC_REAL_MODEL: process.env.MODEL_BASE_URL ? 'yes' : '' },
        );
        process.on('exit', () => expo.kill());
        await Promise.race([once(expo, 'exit'), emulators.exited]);
        expo.kill();
    } finally {
        console.log('Saving accounts and stopping…');
        await emulators.stop();
    }
});
