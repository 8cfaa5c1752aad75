import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { createLocalMediaStore } from '../../dev/localMediaStore';
import { PROJECT_ID, TEST_PORTS } from '../../dev/ports';
import { deleteAccount } from '../../functions/account/deleteAccount';
import { JOBS } from '../../functions/assistant/jobs';
import { admin } from '../support/admin';
import { newId } from '../support/device';
import { memoryFiles } from '../support/memoryFolder';

const { db } = admin;
const IDEA = { idea: 'shares well' };
const auth = getAuth(initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }));
connectAuthEmulator(auth, `http://127.0.0.1:${TEST_PORTS.auth}`, { disableWarnings: true });

async function newTeacher() {
    const { user } = await createUserWithEmailAndPassword(auth, `${newId()}@example.com`, 'password');
    await db.doc(`teachers/${user.uid}/tasks/one`).set({ title: 'Mine' });
    return { uid: user.uid, idToken: await user.getIdToken(), document: db.doc(`teachers/${user.uid}`) };
}

async function call(name, data, teacher) {
    const response = await fetch(
        `http://127.0.0.1:${TEST_PORTS.functions}/${PROJECT_ID}/us-central1/${name}`,
        {
            method: 'POST',
            headers: {
                'content-type': 'application/json',
                ...(teacher && { authorization: `Bearer ${teacher.idToken}` }),
            },
            body: JSON.stringify({ data }),
        },
    );
    return (await response.json()).error?.status ?? 'OK';
}

const taskCount = async ({ document }) => (await document.collection('tasks').get()).size;

test.each([...Object.keys(JOBS), 'deleteAccount'])('%s needs a sign-in', async (name) =>
    expect(await call(name, {})).toBe('UNAUTHENTICATED'),
);

test.each(
    Object.entries({
        generateLessonPlan: { topic: 'x'.repeat(5000), gradeLevel: '', context: '', durationMin: 45 },
        generateMaterial: { type: 'text', prompt: 'x'.repeat(5000) },
        improveObservation: { idea: 'x'.repeat(5000) },
        analyzeCourse: {
            courses: Array(201).fill({
                name: 'x',
                studentCount: 0,
                atRiskCount: 0,
                level: 'high',
                periods: [],
                distribution: [],
                atRisk: [],
                topics: [],
            }),
        },
        extractNames: { jpegBase64: 'AAAA'.repeat(1_100_000) },
        voiceIntent: {
            audio: { base64: 'AAAA'.repeat(800_000), mimeType: 'audio/mp4' },
            courses: [],
            tasks: [],
            taskCount: 0,
        },
    }),
)('%s refuses what is malformed or oversized, and doesn’t count it', async (name, oversized) => {
    const teacher = await newTeacher();
    for (const data of [null, { lastName: 'Brown' }, oversized])
        expect(await call(name, data, teacher)).toBe('INVALID_ARGUMENT');
    expect((await teacher.document.get()).exists).toBe(false);
});

test('calls made at the same moment can’t pass the daily limit', async () => {
    const teacher = await newTeacher();
    await call('improveObservation', IDEA, teacher);
    expect((await teacher.document.get()).data()).toMatchObject({ role: 'teacher', aiUsage: { count: 1 } });
    await teacher.document.update({ 'aiUsage.count': 198 });
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => call('improveObservation', IDEA, teacher)));
    expect(outcomes.sort()).toEqual(['OK', 'OK', 'RESOURCE_EXHAUSTED', 'RESOURCE_EXHAUSTED']);
    await teacher.document.update({ 'aiUsage.day': '2020-01-01' });
    expect(await call('improveObservation', IDEA, teacher)).toBe('OK');
});

test('a deletion meant for one account deletes neither it nor the one now signed in', async () => {
    const [meant, signedIn] = [await newTeacher(), await newTeacher()];
    expect(await call('deleteAccount', { uid: meant.uid }, signedIn)).toBe('INVALID_ARGUMENT');
    expect([await taskCount(meant), await taskCount(signedIn)]).toEqual([1, 1]);
});

test('a deleted account’s token gets nothing more from the assistant', async () => {
    const teacher = await newTeacher();
    expect(await call('deleteAccount', { uid: teacher.uid }, teacher)).toBe('OK');
    expect(await call('improveObservation', IDEA, teacher)).toBe('PERMISSION_DENIED');
    expect([await taskCount(teacher), (await teacher.document.get()).exists]).toEqual([0, false]);
});

test('deletion wants a recent password, can be run again after a failure, and touches no other account', async () => {
    const [leaving, staying] = [await newTeacher(), await newTeacher()];
    const mediaStore = createLocalMediaStore(memoryFiles());
    const keptKeys = [`${staying.uid}/a.png`, `${leaving.uid}x/a.png`];
    for (const key of [`${leaving.uid}/a.png`, ...keptKeys]) await mediaStore.put(key, Uint8Array.of(1));
    const signedIn = (secondsAgo) => ({
        uid: leaving.uid,
        token: { auth_time: Date.now() / 1000 - secondsAgo },
    });

    await expect(deleteAccount({ ...admin, mediaStore }, signedIn(3600), leaving)).rejects.toMatchObject({
        reason: 'password-needed',
    });
    expect(await taskCount(leaving)).toBe(1);
    await expect(
        deleteAccount(
            { ...admin, mediaStore: { ...mediaStore, remove: () => Promise.reject(new Error('Cut off')) } },
            signedIn(1),
            leaving,
        ),
    ).rejects.toThrow('Cut off');
    expect((await admin.auth.getUser(leaving.uid)).uid).toBe(leaving.uid);

    await deleteAccount({ ...admin, mediaStore }, signedIn(3600), leaving);
    await deleteAccount({ ...admin, mediaStore }, signedIn(1), leaving);
    await expect(admin.auth.getUser(leaving.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect([await taskCount(leaving), await taskCount(staying), await mediaStore.list()]).toEqual([
        0,
        1,
        keptKeys,
    ]);
});
