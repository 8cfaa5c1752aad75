import { ENTITIES } from '../../src/config/entities';
import { dateOf, shiftDate, toLocalDate } from '../../src/utils/common/dates';
import { fieldsOf } from '../../src/utils/records/fields';

/** A small seeded generator, so that the same seed gives the same school. */
export function seededRandom(seed) {
    let state = (Math.abs(seed) * 7919 + 1) % 2147483647;
    const next = () => {
        state = (state * 48271) % 2147483647;
        return state / 2147483647;
    };
    const below = (count) => Math.floor(next() * count);
    return {
        next,
        below,
        pick: (items) => items[below(items.length)],
        id: () => Array.from({ length: 14 }, () => below(32).toString(32)).join(''),
    };
}

/** Collects [{ entity, record }] as they would be stored. */
export function createRecordMaker({ uid, seed, today }) {
    const random = seededRandom(seed);
    const records = [];
    // By the real clock, whatever day the records pretend it is, since the server refuses stamps from the future.
    const updatedAt = toLocalDate(shiftDate(dateOf(Date.now()), -2)).getTime();

    function add(entity, fields) {
        const record = {
            id: ENTITIES[entity].idOf?.(fields) ?? random.id(),
            ...fieldsOf(entity, { createdAt: updatedAt, ...fields }),
            deleted: false,
            updatedAt,
            writeId: random.id(),
        };
        records.push({ entity, record });
        return record;
    }

    return { uid, today, random, records, add };
}
