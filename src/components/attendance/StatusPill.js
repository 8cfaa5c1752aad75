import { STATUSES } from '../../config/choices';
import Pill from '../common/Pill';

const ICONS = { present: 'check', absent: 'close', late: 'clock', excused: 'excused' };

/** Present has no ground, so that the exceptions stand out. */
export default function StatusPill({ status }) {
    return <Pill label={STATUSES[status]} icon={ICONS[status]} tone={status} bare={status === 'present'} />;
}
