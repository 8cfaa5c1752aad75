/** For plain JSON values whose keys were written in the same order. */
export const sameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

export const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/** Remembers what `derive` gives for each version of a record. */
export function oncePerRecord(derive) {
    const derived = new WeakMap();
    return (record) => derived.get(record) ?? derived.set(record, derive(record)).get(record);
}

/** The fields that differ, as `after` has them. One that it lacks is there as undefined. */
export const changedFields = (before, after) =>
    pick(
        after,
        Object.keys({ ...before, ...after }).filter((name) => !sameValue(before[name], after[name])),
    );

/** "7,5" and "7.5" are both 7.5. Blank is undefined, and anything else NaN. */
export function parseNumber(typed) {
    const text = String(typed ?? '')
        .trim()
        .replace(',', '.');
    if (text === '') return undefined;
    // Adding zero turns "-0" into 0, which JSON would do later anyway.
    return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) + 0 : NaN;
}
