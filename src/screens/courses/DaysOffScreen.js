import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import DayOffSheet from '../../components/courses/DayOffSheet';
import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { useCourses, useRecords } from '../../hooks/useRecords';
import { dateRangeLabel, relativeDateLabel } from '../../utils/common/dateLabels';
import { indexById } from '../../utils/common/lists';
import { comparePlain, dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';

export default function DaysOffScreen() {
    const { openSheet } = useOverlays();
    const today = useToday();
    const courses = indexById(useCourses());
    const daysOff = [...useRecords('daysOff')].sort((a, b) => comparePlain(a.from, b.from));

    function renderDayOff(dayOff) {
        const dates = dateRangeLabel(dayOff.from, dayOff.to, (date) => relativeDateLabel(date, today));
        const course = courses.get(dayOff.courseId);
        return (
            <Row
                title={dayOff.label || 'Day off'}
                subtitle={dotted(dates, course && courseTitle(course))}
                onPress={() => openSheet(<DayOffSheet dayOff={dayOff} />)}
            />
        );
    }

    return (
        <Screen
            list
            title="Days off"
            footer={
                <Button
                    grow
                    icon="plus"
                    label="Add days off"
                    onPress={() => openSheet(<DayOffSheet date={today} />)}
                />
            }
        >
            <CardList
                header={
                    daysOff.length === 0 && (
                        <EmptyState
                            icon="calendarOff"
                            title="No days off yet"
                            message="Add your holidays, and Bellbook won’t ask for a roll or put a lesson on them."
                        />
                    )
                }
                sections={[
                    { title: 'Coming', data: daysOff.filter(({ to }) => to >= today) },
                    { title: 'Past', data: daysOff.filter(({ to }) => to < today).reverse() },
                ]}
                renderItem={renderDayOff}
            />
        </Screen>
    );
}
