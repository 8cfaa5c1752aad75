import { useRollEdits } from '../../hooks/useRollDraft';
import { tick } from '../../services/haptics';
import { countsLabel } from '../../utils/attendance/rate';
import { isSigningIn, liveCounts, markOf, setMark } from '../../utils/attendance/rollEdits';
import Text from '../common/Text';
import SearchField from '../fields/SearchField';

/** Takes the place of the counts. With a sign-in sheet, Enter signs in the one student `found`. */
export default function RollSearch({
    sheet: { draftKey, roll, students, change },
    found,
    onSignedIn,
    ...field
}) {
    const edits = useRollEdits(draftKey, (all) => all);
    function signIn() {
        if (!isSigningIn(roll, edits) || found.length !== 1) return;
        tick();
        if (markOf(roll, edits, found[0].id).status === 'absent')
            change((current) => setMark(roll, current, found[0].id, { status: 'present' }));
        onSignedIn();
    }
    return (
        <>
            <SearchField
                autoFocus
                label="Search students"
                submitBehavior="submit"
                blurOnSubmit={false}
                onSubmitEditing={signIn}
                {...field}
            />
            <Text variant="small" tone="soft" aria-live="polite">
                {countsLabel(liveCounts(roll, edits, students))}
            </Text>
        </>
    );
}
