import { useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { draftsIn, setLocal } from '../store/local';
import { useStableCallback } from './useStableCallback';

const UNDO_STEPS = 100;

/** A draft or preference, as [value, setValue]. */
export function useLocal(key) {
    const dispatch = useDispatch();
    return [useSelector((state) => state.local[key]), (value) => dispatch(setLocal(key, value))];
}

/** The { key, courseId, id } of each draft of a kind. Typing in one doesn't render this again. */
export function useDraftList(kind) {
    const listed = useSelector((state) =>
        JSON.stringify(
            draftsIn(state.local)
                .filter((draft) => draft.kind === kind)
                .map(({ value, ...where }) => where),
        ),
    );
    return useMemo(() => JSON.parse(listed), [listed]);
}

/** Unsaved work that survives a killed app, with Undo. Changes with the same `run` in a row are one step. */
export function useDraft(key) {
    const store = useStore();
    const [draft, setDraft] = useLocal(key);
    const [steps, setSteps] = useState([]);

    const change = useStableCallback((update, run) => {
        const before = store.getState().local[key];
        setSteps((past) =>
            run && past.at(-1)?.run === run ? past : [...past.slice(1 - UNDO_STEPS), { before, run }],
        );
        setDraft(update(before));
    });

    return {
        draft,
        change,
        canUndo: steps.length > 0,
        undo() {
            setDraft(steps.at(-1).before);
            setSteps(steps.slice(0, -1));
        },
        /** For after a save. A change made while it was being written stays a draft, and false is returned. */
        clearIfUnchanged() {
            if (store.getState().local[key] !== draft) return false;
            setDraft(undefined);
            setSteps([]);
            return true;
        },
    };
}
