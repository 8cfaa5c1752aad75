// Records made from the entity table itself, so that a new field is covered without a new test.
import fc from 'fast-check';
import { ENTITIES } from '../../src/config/entities';
import { shiftDate, timeAtMinute } from '../../src/utils/common/dates';

const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const anyDate = fc.nat(3).map((days) => shiftDate('2026-01-30', days));
const anyTime = fc.nat(1439).map(timeAtMinute);

const ARBITRARY = {
    id: () => fc.stringMatching(/^[a-z0-9]{14}$/),
    date: () => anyDate,
    time: () => anyTime,
    dateAndTime: () =>
        fc.oneof(
            anyDate,
            fc.tuple(anyDate, anyTime).map((parts) => parts.join('T')),
        ),
    instant: () => fc.nat(),
    flag: () => fc.boolean(),
    oneOf: ({ values }) => fc.constantFrom(...values),
    text: ({ min }) => fc.string({ unit: 'binary', maxLength: 12 }).map((text) => 'x'.repeat(min) + text),
    integer: ({ min, max }) => fc.integer({ min, max }),
    decimal: ({ min, max }) =>
        fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100),
    list: ({ item }) => fc.array(anyValue(item), { maxLength: 3 }),
    shape: ({ fields }) => fc.record(mapValues(fields, anyValue)),
};

const anyValue = (field) =>
    field.optional
        ? fc.option(ARBITRARY[field.type](field), { nil: undefined })
        : ARBITRARY[field.type](field);

const LARGEST = {
    id: () => 'a'.repeat(14),
    date: () => '2026-01-30',
    time: () => '23:59',
    dateAndTime: () => '2026-01-30T23:59',
    instant: () => 1e13,
    flag: () => true,
    oneOf: ({ values }) => values.at(-1),
    // Three bytes a unit, the most that UTF-8 takes.
    text: ({ max }) => '語'.repeat(max),
    integer: ({ max }) => max,
    decimal: ({ max }) => max,
    list: ({ item, max }) => Array(max).fill(largestValue(item)),
    shape: ({ fields }) => mapValues(fields, largestValue),
};

export const largestValue = (field) => LARGEST[field.type](field);

/** The fields that can't be just anything: the owner, and a mark's session. */
export const ownedBy = (uid, fields) => ({
    ...fields,
    teacherId: uid,
    authId: uid,
    sessionId: `${fields.courseId}_2026-01-30`,
});

export const anyFields = (entity) => ARBITRARY.shape(ENTITIES[entity]);

export const largestFields = (entity) => LARGEST.shape(ENTITIES[entity]);
