import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { rollDraftKey } from '../store/changes/attendance';
import { hasEdits, NO_EDITS, studentsOnRoll } from '../utils/attendance/rollEdits';
import { rollOn } from '../utils/attendance/rolls';
import { useDraft } from './useDraft';
import { useRolls, useStudents } from './useRecords';
import { useStableCallback } from './useStableCallback';

/** One part of a roll's unsaved edits, so that a tap renders only what it changed. */
export const useRollEdits = (draftKey, pickPart, isEqual) =>
    useSelector((state) => pickPart(state.local[draftKey] ?? NO_EDITS), isEqual);

/** One day's roll with its unsaved taps. `change` takes a function from edits to edits. */
export function useRollDraft(courseId, date) {
    const everyone = useStudents(courseId);
    const rolls = useRolls(courseId);
    const roll = rollOn(rolls, date);
    const draftKey = rollDraftKey(courseId, date);
    const draft = useDraft(draftKey);
    const added = useRollEdits(draftKey, (edits) => edits.added);
    const note = useRollEdits(draftKey, (edits) => edits.note ?? roll?.session.note ?? '');
    const [students, unlisted] = useMemo(() => {
        const listed = new Set(studentsOnRoll(everyone, roll, date, added));
        return [[...listed], everyone.filter((student) => !listed.has(student))];
    }, [everyone, roll, date, added]);

    const change = useStableCallback((update) =>
        draft.change((current = NO_EDITS) => {
            const next = update(current);
            return hasEdits(next) ? next : undefined;
        }),
    );

    return {
        ...draft,
        draftKey,
        students,
        unlisted,
        rolls,
        roll,
        note,
        change,
        unsaved: useRollEdits(draftKey, hasEdits),
    };
}
