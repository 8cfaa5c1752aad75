import { ENTITIES } from '../../config/entities';

const PARENT_ENTITIES = new Set(
    Object.values(ENTITIES).flatMap(({ parents = {} }) => Object.values(parents)),
);

/** [field, entity] for each parent. */
export const parentsOf = (entity) => Object.entries(ENTITIES[entity].parents ?? {});

/** A deletion that cascades can't be undone, since the children are already gone. */
export const isFinalDeletion = (entity, record) => Boolean(record?.deleted) && PARENT_ENTITIES.has(entity);

/** Last write wins, except that a final deletion of any age beats a live record. */
export function beats(entity, challenger, holder) {
    if (!holder) return true;
    const final = isFinalDeletion(entity, challenger);
    if (final !== isFinalDeletion(entity, holder)) return final;
    if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
    return challenger.writeId > holder.writeId;
}

/** Only what finds the record's file: a deleted child's details don't linger. */
export const tombstoneOf = (entity, { id, courseId }) =>
    ENTITIES[entity].file.perCourse && courseId ? { id, courseId, deleted: true } : { id, deleted: true };
