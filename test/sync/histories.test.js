import fc from 'fast-check';
import { seededRandom } from '../../dev/sample/recordMaker';
import { ENTITY_NAMES } from '../../src/config/entities';
import { put, remove } from '../../src/store/edit';
import { sweep } from '../../src/store/sweep';
import { push } from '../../src/sync/push';
import { syncRound } from '../../src/sync/syncRound';
import { pick } from '../../src/utils/common/values';
import { isFinalDeletion, parentsOf } from '../../src/utils/records/versions';
import { anyFields, ownedBy } from '../support/anyRecord';
import { newId, openDevice } from '../support/device';
import { runs, SEED } from '../support/effort';
import { remoteFor } from '../support/firestore';

const DAY_MS = 86_400_000;
const STEPS = 90;
// Time jumps on by this at each step, far more than the error in a measured clock, so "older" is exact.
const STEP_MS = 3000;

class Fault extends Error {}

/** Drops some calls before they reach the server, and loses the replies to others. */
const unreliable = (remote, random) =>
    Object.fromEntries(
        Object.entries(remote).map(([name, call]) => [
            name,
            async (...args) => {
                const luck = random.next() * (name === 'write' ? 1 : 6);
                if (luck < 0.1) throw new Fault();
                const reply = await call(...args);
                if (luck < 0.2) throw new Fault();
                return reply;
            },
        ]),
    );

/** Creates, changes or deletes a record of the entity, under parents that this device believes are alive. */
async function randomEdit(device, entity, random, mayDelete) {
    const course = random.pick(await device.list('courses'));
    const links = {};
    for (const [field, parent] of parentsOf(entity))
        links[field] = (
            parent === 'courses' ? course : random.pick(await device.list(parent, course?.id))
        )?.id;
    if (Object.values(links).includes(undefined)) return undefined;

    const existing = random.next() < 0.65 && random.pick(await device.list(entity, course?.id));
    const [fields] = fc.sample(anyFields(entity), { numRuns: 1, seed: random.below(1e9) });
    const record = ownedBy(device.account.uid, {
        ...fields,
        ...(existing
            ? pick(existing, ['id', ...Object.keys(links), ...(existing.id.includes('_') ? ['date'] : [])])
            : links),
    });
    const { records, undo } = await device.edit(
        existing && mayDelete && random.next() < 0.3 ? remove(entity, existing) : put(entity, record),
    );
    await device.dispatch(sweep());
    return undo.length > 0 ? records[0] : undefined;
}

test.concurrent.each(Array.from({ length: runs(3, 100) }, (_, index) => SEED + index))(
    'three devices converge and lose nothing, seed %i',
    async (seed) => {
        const random = seededRandom(seed);
        const uid = newId();
        let jump = 0;
        const server = remoteFor(uid);
        const remote = { ...server, touchClock: async () => {}, readClock: async () => Date.now() + jump };
        const devices = await Promise.all(
            [0, DAY_MS, -DAY_MS].map((skew) =>
                openDevice({ uid, deviceNow: () => Date.now() + jump + skew }),
            ),
        );
        const syncAll = async () => {
            for (const { account } of devices) await syncRound(account, remote);
        };

        const winners = new Map();
        async function edit(device, entity, mayDelete) {
            const record = await randomEdit(device, entity, random, mayDelete);
            const key = `${entity}/${record?.id}`;
            if (record && !isFinalDeletion(entity, winners.get(key)?.record))
                winners.set(key, { entity, record });
        }

        for (const entity of [...ENTITY_NAMES, ...ENTITY_NAMES]) await edit(devices[0], entity, false);
        await syncAll();
        for (let step = 0; step < STEPS; step += 1) {
            jump += STEP_MS;
            const index = random.below(3);
            const choice = random.next();
            if (choice < 0.7) await edit(devices[index], random.pick(ENTITY_NAMES), true);
            else if (choice < 0.78) devices[index] = await devices[index].restart();
            else
                await (choice < 0.9 ? syncRound : push)(
                    devices[index].account,
                    unreliable(remote, random),
                ).catch((error) => expect(error).toBeInstanceOf(Fault));
        }
        for (let round = 0; round < 3; round += 1) await syncAll();

        const newcomer = await openDevice({ uid });
        await syncRound(newcomer.account, remote);
        const final = await newcomer.everything();
        for (const device of devices) {
            expect(await device.everything()).toEqual(final);
            expect(device.dirty()).toEqual([]);
        }
        expect(Object.keys(final).sort()).toEqual([...winners.keys()].sort());
        for (const [key, { entity, record }] of winners) {
            const orphaned = parentsOf(entity).some(
                ([field, parent]) => final[`${parent}/${record[field]}`]?.deleted,
            );
            expect(final[key]).toEqual(
                record.deleted || orphaned ? expect.objectContaining({ deleted: true }) : record,
            );
        }
    },
    180_000,
);
