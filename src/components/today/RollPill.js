import { attendedOf, totalOf } from '../../utils/attendance/rate';
import Pill from '../common/Pill';

function rollLook({ roll, unsaved }) {
    if (unsaved) return { tone: 'late', label: 'Not saved' };
    return roll
        ? { tone: 'present', icon: 'check', label: `${attendedOf(roll.counts)} of ${totalOf(roll.counts)}` }
        : { tone: 'primary', label: 'Take roll' };
}

export default function RollPill(state) {
    return <Pill {...rollLook(state)} />;
}
