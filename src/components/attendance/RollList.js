import { memo, useMemo } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useRollEdits } from '../../hooks/useRollDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { tick } from '../../services/haptics';
import { cycleMark, isSigningIn, savedMark, setMark } from '../../utils/attendance/rollEdits';
import { absenceRun } from '../../utils/attendance/studentHistory';
import CardList from '../common/CardList';
import MarkSheet from './MarkSheet';
import RollRow from './RollRow';

/** Each row reads its own mark from the draft, so a tap draws one row again and not the list. */
export default memo(function RollList({
    draftKey,
    date,
    students,
    query,
    roll,
    rolls,
    change,
    header,
    onSignedIn,
}) {
    const { openSheet } = useOverlays();
    const signingIn = useRollEdits(draftKey, (edits) => isSigningIn(roll, edits));
    const earlier = useMemo(() => rolls.filter((other) => other.date < date), [rolls, date]);

    const onTap = useStableCallback((student, status) => {
        tick();
        if (status) onSignedIn();
        change((edits) =>
            status ? setMark(roll, edits, student.id, { status }) : cycleMark(roll, edits, student.id),
        );
    });
    const onMenu = useStableCallback((student, mark) =>
        openSheet(
            <MarkSheet
                student={student}
                date={date}
                mark={mark}
                submitLabel="Done"
                onSubmit={(fields) => change((edits) => setMark(roll, edits, student.id, fields))}
            />,
        ),
    );

    return (
        <CardList
            header={header}
            sections={[{ data: students }]}
            rowsInView={11}
            query={query}
            renderItem={(student) => (
                <RollRow
                    student={student}
                    saved={savedMark(roll, student.id)}
                    draftKey={draftKey}
                    signingIn={signingIn}
                    classesAway={absenceRun(earlier, student.id)}
                    onTap={onTap}
                    onMenu={onMenu}
                />
            )}
        />
    );
});
