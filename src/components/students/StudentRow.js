import { isBelowGoal, missedLabel, rateLabel, totalOf } from '../../utils/attendance/rate';
import { fullName } from '../../utils/common/names';
import Avatar from '../common/Avatar';
import Pill from '../common/Pill';
import Row from '../common/Row';

/** A student with their rate and, always, the count behind it. */
export default function StudentRow({ student, counts, detail, onPress }) {
    const below = isBelowGoal(counts);
    return (
        <Row
            leading={<Avatar student={student} />}
            title={fullName(student)}
            subtitle={[missedLabel(counts), detail].filter(Boolean).join('\n')}
            trailing={
                totalOf(counts) > 0 && (
                    <Pill label={rateLabel(counts)} tone={below ? 'absent' : 'soft'} bare={!below} />
                )
            }
            onPress={onPress}
        />
    );
}
