import { useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { setLocal } from '../store/local';

const UNDO_STEPS = 100;

/** Changes unsaved work that survives a killed app, with Undo. Each part of a screen selects what it shows of it. */
export function useDraft(key) {
    const store = useStore();
    const steps = useRef([]);
    const [canUndo, setCanUndo] = useState(false);

    const actions = useMemo(() => {
        const read = () => store.getState().local[key];
        function write(draft, history) {
            steps.current = history;
            setCanUndo(history.length > 0);
            store.dispatch(setLocal(key, draft));
        }
        return {
            /** Changes with the same `run`, one after another, are one step to undo. */
            change(update, run) {
                const past = steps.current;
                write(
                    update(read()),
                    run && past.at(-1)?.run === run
                        ? past
                        : [...past.slice(1 - UNDO_STEPS), { before: read(), run }],
                );
            },
            undo: () =>
                steps.current.length > 0 && write(steps.current.at(-1).before, steps.current.slice(0, -1)),
            /** Runs `save(draft)`, then clears the draft. If it changed meanwhile it is kept, and this resolves to false. */
            async settle(save) {
                const draft = read();
                await save(draft);
                if (read() !== draft) return false;
                write(undefined, []);
                return true;
            },
        };
    }, [store, key]);

    return { ...actions, canUndo };
}
