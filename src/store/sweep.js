import { ENTITY_NAMES } from '../config/entities';
import { parentsOf } from '../utils/records/versions';
import { applyChange, editRecords, remove } from './edit';
import { dropCourseDrafts } from './local';
import { selectOrphans, selectStored } from './records';

const CHILD_ENTITIES = ENTITY_NAMES.filter((entity) => parentsOf(entity).length > 0);

const orphansIn = (state, courseId) =>
    CHILD_ENTITIES.flatMap((entity) =>
        selectOrphans(state, entity, courseId).map((record) => remove(entity, record)),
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
        if (selectStored(getState(), 'courses', { id: courseId })?.deleted)
            await dispatch(dropCourseDrafts(courseId));
    }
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
