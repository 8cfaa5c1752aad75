import { changedFields } from '../../utils/common/values';
import { patch, remove } from '../edit';
import { editAndSweep } from '../sweep';

function rowsOf({ scale, periods }, courseId, newId) {
    const periodRows = periods.flatMap(({ categories, id = newId(), ...period }) => [
        { entity: 'periods', record: { ...period, id, courseId } },
        ...categories.map((category) => ({
            entity: 'categories',
            record: { ...category, id: category.id ?? newId(), periodId: id, courseId },
        })),
    ]);
    return [{ entity: 'scales', record: { ...scale, id: courseId, courseId } }, ...periodRows];
}

/** Writes the difference between the setup that the form opened with, if any, and the one it holds. */
export const saveEvaluation =
    (courseId, before, after) =>
    (dispatch, getState, { newId }) => {
        const left = new Map((before ? rowsOf(before, courseId) : []).map((row) => [row.record.id, row]));
        const written = rowsOf(after, courseId, newId).flatMap(({ entity, record }) => {
            const changed = changedFields(left.get(record.id)?.record ?? {}, record);
            left.delete(record.id);
            return Object.keys(changed).length > 0 ? patch(entity, record, changed) : [];
        });
        return dispatch(
            editAndSweep([
                ...written,
                ...[...left.values()].map(({ entity, record }) => remove(entity, record)),
            ]),
        );
    };
