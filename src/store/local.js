// Drafts and preferences: kept on this device, one file each, and never synced.
import { NO_COURSE, splitFileKey } from '../utils/records/fileKeys';
import { localChanged } from './reducers';

export const isLocalKey = (key) => /^(draft|preference)\./.test(key);

export const draftKey = (kind, courseId, id) => `draft.${courseId ?? NO_COURSE}.${kind}_${id}`;

/** The draft holds the `studentId` too, so that it goes when the child does. */
export const logDraftKey = ({ id, courseId }, date) => draftKey('log', courseId, `${id}-${date}`);

export const preferenceKey = (name) => `preference.${NO_COURSE}.${name}`;

/** [{ key, kind, courseId, id, value }] */
export const draftsIn = (local) =>
    Object.entries(local)
        .filter(([key]) => key.startsWith('draft.'))
        .map(([key, value]) => {
            const { scope, part } = splitFileKey(key);
            const [kind, id] = part.split('_');
            return { key, kind, id, value, courseId: scope === NO_COURSE ? undefined : scope };
        });

/** Shows at once and is written behind. Undefined removes the entry. */
export const setLocal =
    (key, value) =>
    async (dispatch, getState, { journal, queuedLocalKeys }) => {
        if (getState().local[key] === value) return;
        dispatch(localChanged([[key, value]]));
        if (queuedLocalKeys.has(key)) return;
        queuedLocalKeys.add(key);
        const takeLatest = () => {
            queuedLocalKeys.delete(key);
            return getState().local[key];
        };
        // The journal raises the "couldn't save" banner, and the value is still in memory.
        await journal.writeLocal(key, takeLatest).catch(() => {});
    };
