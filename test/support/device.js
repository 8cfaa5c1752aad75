import { randomBytes } from 'node:crypto';
import { ENTITIES } from '../../src/config/entities';
import { saveRoll } from '../../src/store/changes/attendance';
import { editRecords, put } from '../../src/store/edit';
import { openStore } from '../../src/store/openStore';
import { selectDirty, selectRecords } from '../../src/store/records';
import { NO_EDITS } from '../../src/utils/attendance/rollEdits';
import { memoryFolder } from './memoryFolder';

export const newId = () => randomBytes(7).toString('hex');

/** Shorthand for working with an open account. */
export function handlesFor(account) {
    const { dispatch, getState } = account.store;
    const edit = (...changes) => dispatch(editRecords(changes));
    const add = async (entity, fields) => (await edit(put(entity, fields))).records[0];
    return {
        account,
        dispatch,
        getState,
        edit,
        add,
        dirty: () => selectDirty(getState()),
        addTask: (title) => add('tasks', { title, done: false }),

        async list(entity, courseId) {
            await account.loader.load([entity], [courseId]);
            return selectRecords(getState(), entity, courseId);
        },

        /** Every stored version, tombstones too, by `entity/id`. */
        async everything() {
            await account.loader.loadEverything();
            const files = Object.values(getState().shelves).flatMap(Object.values);
            return Object.fromEntries(
                Object.keys(ENTITIES).flatMap((entity) =>
                    files.flatMap((file) =>
                        Object.values(file.records[entity] ?? {}).map((record) => [
                            `${entity}/${record.id}`,
                            record,
                        ]),
                    ),
                ),
            );
        },

        async addClass(size, fields) {
            const course = await add('courses', {
                teacherId: account.uid,
                name: 'Maths',
                level: 'elementary',
                group: '',
                schoolYear: '',
                ...fields,
            });
            const names = Array.from({ length: size }, (_, index) => ({
                courseId: course.id,
                firstName: `Child${index}`,
                lastName: `Family${index}`,
                notes: '',
                active: true,
            }));
            return { course, students: (await edit(...names.map((name) => put('students', name)))).records };
        },

        takeRoll: (course, date, absent = []) =>
            dispatch(
                saveRoll(course.id, date, {
                    ...NO_EDITS,
                    marks: Object.fromEntries(absent.map(({ id }) => [id, { status: 'absent' }])),
                }),
            ),
    };
}

/** The real store on a folder in memory. `restart` opens what is on disk now, with no chance to finish writing. */
export async function openDevice({ uid = 'teacher', folder = memoryFolder(), ...options } = {}) {
    const account = await openStore({ uid, folder, newId, ...options });
    return {
        ...handlesFor(account),
        folder,
        restart: () => openDevice({ ...options, uid, folder: memoryFolder(new Map(folder.contents)) }),
    };
}
