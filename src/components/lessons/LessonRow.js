import { memo } from 'react';
import { useOpen } from '../../hooks/useOpen';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import Row from '../common/Row';

function stateOf({ reteach, taught, pinned }, stranded) {
    if (reteach) return { tone: 'late', label: 'Reteach' };
    if (taught) return { tone: 'present', icon: 'check', label: 'Taught' };
    if (stranded) return { tone: 'late', label: 'No class' };
    return pinned && { icon: 'pin', label: 'Pinned' };
}

export default memo(function LessonRow({ plan, course, detail, stranded, onMenu }) {
    const open = useOpen();
    const state = stateOf(plan, stranded);
    return (
        <Row
            course={course ?? null}
            title={plan.topic}
            subtitle={detail}
            trailing={state && <Pill {...state} />}
            action={
                <IconButton bare icon="more" label={`More for ${plan.topic}`} onPress={() => onMenu(plan)} />
            }
            onPress={() => open.lesson(plan)}
        />
    );
});
