// The ways an entity's records are split into files. Each looks at the id alone, so a record never moves.
// These are part of the stored format: changing one needs a migration.

export const dateInId = (id) => id.slice(-10);

export const byMonth = { dated: true, partOf: (id) => dateInId(id).slice(0, 7) };
export const byDay = { dated: true, partOf: dateInId };
export const oneEach = { partOf: (id) => id };

/** Over `count` files, by the id's first part, so that an assessment's grades stay together. */
export const spread = (count) => ({
    partOf(id) {
        let sum = 0;
        for (let index = 0; index < id.length && id[index] !== '_'; index += 1) sum += id.charCodeAt(index);
        return String(sum % count);
    },
});

export const inAccount = (group, split = spread(1)) => ({ group, ...split });
export const inCourse = (group, split) => ({ ...inAccount(group, split), perCourse: true });
