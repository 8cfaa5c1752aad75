import { ENTITIES } from '../config/entities';
import { comparePlain } from '../utils/common/text';
import { fieldsOf } from '../utils/records/fields';
import { selectRecords } from './records';
import { selectCourses } from './selectors';

/** Every live record, archived courses included, in the shape that docs/data.md describes. */
export const exportRecords =
    () =>
    async (dispatch, getState, { loader, now }) => {
        await loader.loadEverything();
        const state = getState();
        const scopes = [undefined, ...selectCourses(state).map(({ id }) => id)];
        const allOf = (entity) =>
            (ENTITIES[entity].file.perCourse ? scopes : [undefined]).flatMap((courseId) =>
                selectRecords(state, entity, courseId),
            );

        const records = {};
        for (const [entity, { links = {} }] of Object.entries(ENTITIES)) {
            records[entity] = allOf(entity)
                .map((record) => ({
                    id: record.id,
                    ...fieldsOf(entity, record),
                    updatedAt: record.updatedAt,
                }))
                .sort((a, b) => comparePlain(a.id, b.id));
            for (const [field, target] of Object.entries(links)) {
                const liveIds = new Set(allOf(target).map(({ id }) => id));
                for (const record of records[entity]) if (!liveIds.has(record[field])) delete record[field];
            }
        }
        return { app: 'Bellbook', format: 1, exportedAt: new Date(now()).toISOString(), records };
    };
