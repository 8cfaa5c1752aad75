import { useMemo } from 'react';
import { rollDraftKey } from '../store/changes/attendance';
import { hasEdits, NO_EDITS, studentsOnRoll } from '../utils/attendance/rollEdits';
import { rollOn } from '../utils/attendance/rolls';
import { useDraft } from './useLocal';
import { useRolls, useStudents } from './useRecords';
import { useStableCallback } from './useStableCallback';

/** One day's roll with its unsaved taps. `change` takes a function from edits to edits. */
export function useRollDraft(courseId, date) {
    const everyone = useStudents(courseId);
    const rolls = useRolls(courseId);
    const roll = rollOn(rolls, date);
    const { draft, change: changeDraft, ...history } = useDraft(rollDraftKey(courseId, date));
    const edits = draft ?? NO_EDITS;
    const students = useMemo(
        () => studentsOnRoll(everyone, roll, date, edits.added),
        [everyone, roll, date, edits.added],
    );

    const change = useStableCallback((update) =>
        changeDraft((current = NO_EDITS) => {
            const next = update(current);
            return hasEdits(next) ? next : undefined;
        }),
    );

    return { ...history, everyone, students, rolls, roll, edits, change, unsaved: Boolean(draft) };
}
