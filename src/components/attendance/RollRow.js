import { memo } from 'react';
import { STATUSES } from '../../config/choices';
import { useRollEdits } from '../../hooks/useRollDraft';
import { isAway } from '../../utils/attendance/rate';
import { markDetail } from '../../utils/attendance/rollEdits';
import { fullName } from '../../utils/common/names';
import { countLabel, dotted } from '../../utils/common/text';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import RowLink from '../common/RowLink';
import StatusPill from './StatusPill';

export default memo(function RollRow({ student, saved, draftKey, signingIn, classesAway, onTap, onMenu }) {
    const mark = useRollEdits(draftKey, (edits) => edits.marks[student.id]) ?? saved;

    const name = fullName(student);
    // Either way there is a line, so that a tap never moves the rows under her thumb.
    const run = isAway(mark.status)
        ? `Away ${classesAway + 1} in a row`
        : `Back after ${countLabel(classesAway, 'absence')}`;
    const detail = dotted(markDetail(mark), classesAway > 0 && run);
    const action = (
        <>
            {signingIn && mark.status === 'absent' && (
                <RowLink
                    label="Here"
                    aria-label={`Here: ${name}`}
                    onPress={() => onTap(student, 'present')}
                />
            )}
            <IconButton bare icon="more" label={`More for ${name}`} onPress={() => onMenu(student, mark)} />
        </>
    );
    return (
        <Row
            plain
            leading={!signingIn && <Avatar student={student} />}
            title={name}
            subtitle={detail}
            trailing={<StatusPill status={mark.status} />}
            action={action}
            aria-label={[name, STATUSES[mark.status], detail].filter(Boolean).join(', ')}
            onPress={() => onTap(student)}
        />
    );
});
