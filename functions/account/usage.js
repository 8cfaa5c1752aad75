import { Refusal } from '../refusal.js';

// Calls made at the same moment queue on the teacher's document.
const MAX_ATTEMPTS = 20;

/** Counts one assistant call against the teacher's day (UTC), in the document that only the server writes. */
export const countCall = (db, uid, dailyLimit) =>
    db.runTransaction(
        async (transaction) => {
            const [teacher, marker] = await transaction.getAll(
                db.doc(`teachers/${uid}`),
                db.doc(`deletedAccounts/${uid}`),
            );
            if (marker.exists) throw new Refusal('permission-denied', 'account-deleted');
            const day = new Date().toISOString().slice(0, 10);
            const count = teacher.get('aiUsage.day') === day ? teacher.get('aiUsage.count') : 0;
            if (count >= dailyLimit) {
                throw new Refusal(
                    'resource-exhausted',
                    'daily-limit',
                    `You have used today’s ${dailyLimit} assistant requests. More are available tomorrow.`,
                );
            }
            transaction.set(
                teacher.ref,
                { role: teacher.get('role') ?? 'teacher', aiUsage: { day, count: count + 1 } },
                { merge: true },
            );
        },
        { maxAttempts: MAX_ATTEMPTS },
    );
