/** A Map from each key to its items. Hermes has no Map.groupBy. */
export function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        if (groups.has(key)) groups.get(key).push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export const newestFirst = (records) => [...records].sort((a, b) => b.createdAt - a.createdAt);

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

export const replaceAt = (items, index, item) => items.map((old, at) => (at === index ? item : old));

export const removeAt = (items, index) => items.filter((_, at) => at !== index);

export function moveItem(items, from, to) {
    const moved = removeAt(items, from);
    moved.splice(to, 0, items[from]);
    return moved;
}
