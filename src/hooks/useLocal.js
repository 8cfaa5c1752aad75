import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { draftsIn, setLocal } from '../store/local';
import { useScreenSelector } from './useScreenSelector';

/** A draft or preference, as [value, setValue]. */
export function useLocal(key) {
    const dispatch = useDispatch();
    return [useSelector((state) => state.local[key]), (value) => dispatch(setLocal(key, value))];
}

/** The { key, courseId, id } of each draft of a kind. Typing in one doesn't render this again. */
export function useDraftList(kind) {
    const listed = useScreenSelector((state) =>
        JSON.stringify(
            draftsIn(state.local)
                .filter((draft) => draft.kind === kind)
                .map(({ value, ...where }) => where),
        ),
    );
    return useMemo(() => JSON.parse(listed), [listed]);
}
