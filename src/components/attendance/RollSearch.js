import { useRollEdits } from '../../hooks/useRollDraft';
import { tick } from '../../services/haptics';
import { countsLabel } from '../../utils/attendance/rate';
import { isSigningIn, liveCounts, markOf, setMark } from '../../utils/attendance/rollEdits';
import { searchByName } from '../../utils/common/names';
import Text from '../common/Text';
import ListSearch from '../fields/ListSearch';

/** Takes the place of the counts. With a sign-in sheet, Enter signs in the one student whose name is typed. */
export default function RollSearch({
    ref,
    sheet: { draftKey, roll, students, change },
    onQuery,
    onSignedIn,
}) {
    const edits = useRollEdits(draftKey, (all) => all);
    function signIn(typed) {
        const [student, another] = searchByName(students, typed);
        if (!isSigningIn(roll, edits) || !student || another) return;
        tick();
        if (markOf(roll, edits, student.id).status === 'absent')
            change((current) => setMark(roll, current, student.id, { status: 'present' }));
        onSignedIn();
    }
    return (
        <>
            <ListSearch ref={ref} autoFocus label="Search students" onQuery={onQuery} onEnter={signIn} />
            <Text variant="small" tone="soft" aria-live="polite">
                {countsLabel(liveCounts(roll, edits, students))}
            </Text>
        </>
    );
}
