// A file's key is `group.scope.part`. The files that share `group.scope` make up a shelf.
import { ENTITIES } from '../../config/entities';

/** The scope of whatever belongs to no course. */
export const NO_COURSE = 'account';

export function shelfKeyOf(entity, courseId) {
    const { group, perCourse } = ENTITIES[entity].file;
    return `${group}.${(perCourse && courseId) || NO_COURSE}`;
}

export const fileKeyOf = (entity, { id, courseId }) =>
    `${shelfKeyOf(entity, courseId)}.${ENTITIES[entity].file.partOf(id)}`;

export function splitFileKey(key) {
    const [group, scope, part] = key.split('.');
    return { group, scope, part, shelf: `${group}.${scope}` };
}

/** Whether the file for a month or a day can hold dates in the range. */
export const partTouches = (part, from, to) =>
    (!from || part >= from.slice(0, part.length)) && (!to || part <= to);
