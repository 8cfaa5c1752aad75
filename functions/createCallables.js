import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { deleteAccount } from './account/deleteAccount.js';
import { countCall } from './account/usage.js';
import { JOBS } from './assistant/jobs.js';
import { Refusal } from './refusal.js';

const DEFAULT_DAILY_LIMIT = 200;

// Logs hold the outcome and the duration only. An error's message could quote a child's details.
const signedInAndLogged =
    (name, handle) =>
    async ({ auth, data }) => {
        const startedAt = Date.now();
        let outcome = 'ok';
        try {
            if (!auth) throw new Refusal('unauthenticated', 'signed-out');
            return await handle(auth, data);
        } catch (error) {
            const { code, reason, explanation } =
                error instanceof Refusal
                    ? error
                    : new Refusal('internal', `unexpected-${error.code ?? error.name}`);
            outcome = reason;
            throw new HttpsError(code, reason, { explanation });
        } finally {
            info(name, { outcome, durationMs: Date.now() - startedAt });
        }
    };

/** The app's whole server, built from the model and the MediaStore that it is handed. */
export function createCallables({ model, mediaStore, secrets = [], dailyLimit = DEFAULT_DAILY_LIMIT }) {
    const app = initializeApp();
    const db = getFirestore(app);

    const assistantCallable = (name, job) =>
        onCall(
            { secrets },
            signedInAndLogged(name, async ({ uid }, data) => {
                const request = job.request.safeParse(data);
                if (!request.success)
                    throw new Refusal('invalid-argument', `bad-request-${request.error.issues[0].code}`);
                await countCall(db, uid, dailyLimit);
                return job.run(request.data, model);
            }),
        );

    return {
        ...Object.fromEntries(
            Object.entries(JOBS).map(([name, job]) => [name, assistantCallable(name, job)]),
        ),
        deleteAccount: onCall(
            { timeoutSeconds: 540, memory: '512MiB' },
            signedInAndLogged('deleteAccount', (caller, request) =>
                deleteAccount({ db, auth: getAuth(app), mediaStore }, caller, request),
            ),
        ),
    };
}
