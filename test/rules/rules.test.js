import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    serverTimestamp,
    setDoc,
    setLogLevel,
    Timestamp,
} from 'firebase/firestore';
import { TEST_PORTS } from '../../dev/ports';
import { ENTITIES, ENTITY_NAMES } from '../../src/config/entities';
import { remove } from '../../src/store/edit';
import { anyFields, largestFields, largestValue, ownedBy } from '../support/anyRecord';
import { newId, openDevice } from '../support/device';
import { runs } from '../support/effort';

const CASCADING = ['courses', 'students', 'periods', 'categories', 'assessments'];
const SERVER_ONLY = { role: 'admin', entitlement: 'paid', aiUsage: { count: 0 } };

let environment;
let uid;
let owner;
let device;

beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
        projectId: 'demo-rules',
        firestore: {
            host: '127.0.0.1',
            port: TEST_PORTS.firestore,
            rules: readFileSync('firestore.rules', 'utf8'),
        },
    });
});
afterAll(() => environment.cleanup());
beforeEach(async () => {
    uid = newId();
    owner = environment.authenticatedContext(uid).firestore();
    device = await openDevice({ uid });
});

const allowed = (request) =>
    request.then(
        () => true,
        (error) => {
            if (error.code !== 'permission-denied') throw error;
            return false;
        },
    );
const write = (entity, { id, ...fields }, db = owner) =>
    allowed(setDoc(doc(db, 'teachers', uid, entity, id), { syncedAt: serverTimestamp(), ...fields }));
const asServer = (path, data) =>
    environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data));
const outsiders = () => [
    environment.authenticatedContext('stranger').firestore(),
    environment.unauthenticatedContext().firestore(),
];
const recordOf = (entity, fields = fc.sample(anyFields(entity), 1)[0]) =>
    device.add(entity, ownedBy(uid, fields));
const tombstoneFor = async (entity, record) => (await device.edit(remove(entity, record))).records[0];

async function access(entity, record, db) {
    const reference = doc(db, 'teachers', uid, entity, record.id);
    const create = await write(entity, record, db);
    const { id, ...fields } = record;
    await asServer(reference.path, fields);
    const rest = {
        update: await write(entity, { ...record, updatedAt: record.updatedAt + 1 }, db),
        get: await allowed(getDoc(reference)),
        list: await allowed(getDocs(reference.parent)),
        delete: await allowed(deleteDoc(reference)),
    };
    await environment.withSecurityRulesDisabled((context) =>
        deleteDoc(doc(context.firestore(), reference.path)),
    );
    return Object.entries({ create, ...rest }).flatMap(([operation, may]) => (may ? operation : []));
}

describe.each(ENTITY_NAMES)('%s', (entity) => {
    test('only the owner has access, never to hard-delete, and not once the account is deleted', async () => {
        const record = await recordOf(entity);
        expect(await access(entity, record, owner)).toEqual(['create', 'update', 'get', 'list']);
        for (const db of outsiders()) expect(await access(entity, record, db)).toEqual([]);
        expect(await allowed(getDocs(collectionGroup(owner, entity)))).toBe(false);
        await asServer(`deletedAccounts/${uid}`, {});
        expect(await access(entity, record, owner)).toEqual([]);
    });

    test('the largest record and its tombstone are accepted', async () => {
        const record = await recordOf(entity, largestFields(entity));
        expect([
            await write(entity, record),
            await write(entity, record),
            await write(entity, await tombstoneFor(entity, record)),
        ]).toEqual([true, true, true]);
    });

    test('every record that the app can make is accepted', () =>
        fc.assert(
            fc.asyncProperty(anyFields(entity), async (fields) =>
                expect(await write(entity, await recordOf(entity, fields))).toBe(true),
            ),
            { numRuns: runs(12, 200) },
        ));

    test('server-only fields, missing ones, wrong types and oversized values are refused', async () => {
        const record = await recordOf(entity);
        const tooLarge = {
            text: (value) => `${value}x`,
            list: (value) => [...value, value[0]],
            integer: (value) => value + 1,
            decimal: (value) => value + 0.5,
            oneOf: () => 'other',
            id: () => '../up',
            date: () => '30/01/2026',
        };
        const attempts = Object.entries(SERVER_ONLY).map(([name, value]) => [
            name,
            { ...record, [name]: value },
        ]);
        for (const [name, field] of Object.entries(ENTITIES[entity].fields)) {
            const { [name]: dropped, ...without } = record;
            attempts.push([`${name} of another type`, { ...record, [name]: { a: 1 } }]);
            if (!field.optional) attempts.push([`${name} missing`, without]);
            if (tooLarge[field.type])
                attempts.push([
                    `${name} too large`,
                    { ...record, [name]: tooLarge[field.type](largestValue(field)) },
                ]);
        }
        attempts.push(
            ['a tombstone with content', { ...record, deleted: true }],
            ['a tombstone with a role', { ...(await tombstoneFor(entity, record)), role: 'admin' }],
        );
        const accepted = [];
        for (const [what, attempt] of attempts) if (await write(entity, attempt)) accepted.push(what);
        expect(accepted).toEqual([]);
    });

    test('stale, future-dated and self-timed writes are refused', async () => {
        const record = { ...(await recordOf(entity)), writeId: 'm' };
        await write(entity, record);
        for (const change of [
            { updatedAt: record.updatedAt - 1 },
            { writeId: 'a' },
            { updatedAt: Date.now() + 360_000 },
            { syncedAt: Timestamp.fromMillis(0) },
        ]) {
            expect(await write(entity, { ...record, ...change })).toBe(false);
        }
    });

    test('a deletion is final only where it cascades', async () => {
        const record = await recordOf(entity);
        const tombstone = await tombstoneFor(entity, record);
        await write(entity, record);
        expect(await write(entity, { ...tombstone, updatedAt: 1 })).toBe(CASCADING.includes(entity));
        await write(entity, tombstone);
        expect(await write(entity, { ...record, updatedAt: tombstone.updatedAt + 1 })).toBe(
            !CASCADING.includes(entity),
        );
    });
});

test('the role, entitlement and usage count are read by their owner and written by no client', async () => {
    const path = `teachers/${uid}`;
    expect(await allowed(setDoc(doc(owner, path), SERVER_ONLY))).toBe(false);
    await asServer(path, { role: 'teacher', aiUsage: { count: 200 } });
    for (const [name, value] of Object.entries(SERVER_ONLY))
        expect(await allowed(setDoc(doc(owner, path), { [name]: value }, { merge: true }))).toBe(false);
    expect(await allowed(deleteDoc(doc(owner, path)))).toBe(false);
    expect(await Promise.all([owner, ...outsiders()].map((db) => allowed(getDoc(doc(db, path)))))).toEqual([
        true,
        false,
        false,
    ]);
    expect(await allowed(getDocs(collection(owner, 'teachers')))).toBe(false);
});

test('the clock takes the server’s time and nothing else, and no other collection exists', async () => {
    expect(await write('meta', { id: 'clock' })).toBe(true);
    expect(await write('meta', { id: 'clock', role: 'admin' })).toBe(false);
    expect(await write('meta', { id: 'clock' }, outsiders()[0])).toBe(false);
    expect(await write('entitlements', await recordOf('tasks'))).toBe(false);
});

test('the deletion marker is read only by its owner, and written by no client', async () => {
    const path = `deletedAccounts/${uid}`;
    expect(await allowed(setDoc(doc(owner, path), {}))).toBe(false);
    await asServer(path, {});
    expect(await Promise.all([owner, ...outsiders()].map((db) => allowed(getDoc(doc(db, path)))))).toEqual([
        true,
        false,
        false,
    ]);
    expect(await allowed(deleteDoc(doc(owner, path)))).toBe(false);
});
