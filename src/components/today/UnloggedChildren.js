import { useOpen } from '../../hooks/useOpen';
import { useUnlogged } from '../../hooks/useUnlogged';
import { countLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';

export default function UnloggedChildren({ course, today }) {
    const open = useOpen();
    const waiting = useUnlogged(course.id, today);
    if (waiting.length === 0) return null;
    return (
        <Section
            title={`Daily log · ${courseTitle(course)}`}
            action={
                <Button
                    variant="link"
                    label="Pick a child"
                    onPress={() => open.course(course.id, 'DailyLog')}
                />
            }
        >
            <Row
                title={`${countLabel(waiting.length, 'child', 'children')} not logged yet`}
                subtitle={waiting.map(({ firstName }) => firstName).join(', ')}
                trailing={<Icon name="forward" />}
                onPress={() => open.dailyLog(waiting[0], today)}
            />
        </Section>
    );
}
