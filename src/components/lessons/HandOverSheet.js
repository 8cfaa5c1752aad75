import { useOverlays } from '../../context/OverlayContext';
import { useMoment } from '../../hooks/useNow';
import { weekPage } from '../../utils/documents/lessonPages';
import { nextDayToTeach } from '../../utils/lessons/week';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';
import SubstitutePackSheet from './SubstitutePackSheet';

export default function HandOverSheet({ week, schedules }) {
    const { openSheet } = useOverlays();
    const firstDate = nextDayToTeach(week, useMoment());
    const pack = {
        icon: 'courses',
        label: 'Substitute pack',
        onPress: () => openSheet(<SubstitutePackSheet schedules={schedules} firstDate={firstDate} />),
    };
    return (
        <MenuSheet
            title="Print or hand over"
            subtitle={week.title}
            items={[...pageItems('the week', () => weekPage(week)), pack]}
        />
    );
}
