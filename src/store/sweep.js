import { ENTITY_NAMES } from '../config/entities';
import { parentsOf } from '../utils/records/versions';
import { applyChange, editRecords, remove } from './edit';
import { draftsIn, setLocal } from './local';
import { selectOrphans, selectStored } from './records';

const CHILD_ENTITIES = ENTITY_NAMES.filter((entity) => parentsOf(entity).length > 0);

const orphansIn = (state, courseId) =>
    CHILD_ENTITIES.flatMap((entity) =>
        selectOrphans(state, entity, courseId).map((record) => remove(entity, record)),
    );

const orphanedDrafts = (state) =>
    draftsIn(state.local).filter(({ courseId, value: { studentId } }) =>
        Object.entries({ courses: courseId, students: studentId }).some(
            ([entity, id]) => id && selectStored(state, entity, { id, courseId })?.deleted,
        ),
    );

/** Tombstones the children of deleted parents. It can stop anywhere and be run again. */
export const sweep = () => async (dispatch, getState, account) => {
    const { journal, ledger, loader } = account;
    const courseIds = ledger.read().unswept;
    if (courseIds.length === 0) return;
    for (const courseId of courseIds) {
        await loader.load(CHILD_ENTITIES, [courseId]);
        await journal.transact((transaction) =>
            orphansIn(getState(), courseId).forEach((change) => applyChange(transaction, change, account)),
        );
    }
    await Promise.all(orphanedDrafts(getState()).map(({ key }) => dispatch(setLocal(key, undefined))));
    // A deletion may have arrived meanwhile, so a course leaves the list only if it is clear right now.
    await journal.updateLedger(({ unswept }) => ({
        unswept: unswept.filter(
            (courseId) => !courseIds.includes(courseId) || orphansIn(getState(), courseId).length > 0,
        ),
    }));
};

/** Makes changes that may delete a parent. Selectors hide its children at once; the sweep follows. */
export const editAndSweep = (changes) => async (dispatch) => {
    await dispatch(editRecords(changes));
    // The course stays on the ledger, so a sweep that fails here runs again at the next launch or pull.
    dispatch(sweep()).catch(() => {});
};

export const deleteWithChildren = (entity, record) => editAndSweep([remove(entity, record)]);
