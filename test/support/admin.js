import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID, TEST_PORTS } from '../../dev/ports';

Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${TEST_PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
});

const app = initializeApp({ projectId: PROJECT_ID });

/** The server's view of the emulators. */
export const admin = { db: getFirestore(app), auth: getAuth(app) };

afterAll(() => admin.db.terminate());
