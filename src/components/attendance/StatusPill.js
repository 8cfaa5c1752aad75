import { STATUSES } from '../../config/choices';
import { textScale } from '../../services/device';
import Pill from '../common/Pill';

const ICONS = { present: 'check', absent: 'close', late: 'clock', excused: 'excused' };

// One width for all four, so that a name never wraps differently after a tap.
const WIDEST = 96;

/** Present has no ground, so that the exceptions stand out. */
export default function StatusPill({ status }) {
    return (
        <Pill
            label={STATUSES[status]}
            icon={ICONS[status]}
            tone={status}
            bare={status === 'present'}
            minWidth={WIDEST * textScale()}
        />
    );
}
