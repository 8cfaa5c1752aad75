import { Suspense, useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Icon from '../../components/common/Icon';
import Progress from '../../components/common/Progress';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import CourseRows from '../../components/courses/CourseRows';
import { useActiveCourses, useCourses } from '../../hooks/useRecords';

export default function CoursesScreen({ navigation: { navigate } }) {
    const active = useActiveCourses();
    const archived = useCourses().filter((course) => course.archived);
    const [showArchived, setShowArchived] = useState(false);
    return (
        <Screen
            large
            title="Courses"
            actions={<Button icon="plus" label="New course" onPress={() => navigate('CourseEdit')} />}
        >
            {active.length > 0 ? (
                <CourseRows courses={active} />
            ) : (
                <EmptyState
                    icon="courses"
                    title="No courses yet"
                    message="A course is one group of students that you teach. Tap New course to add yours."
                />
            )}
            <Card rows>
                <Row
                    plain
                    icon="calendarOff"
                    title="Days off"
                    trailing={<Icon name="forward" tone="soft" />}
                    onPress={() => navigate('DaysOff')}
                />
                {archived.length > 0 && (
                    <Row
                        plain
                        icon="archive"
                        title={`Archived courses (${archived.length})`}
                        aria-expanded={showArchived}
                        trailing={<Icon name={showArchived ? 'collapse' : 'expand'} tone="soft" />}
                        onPress={() => setShowArchived(!showArchived)}
                    />
                )}
            </Card>
            {showArchived && archived.length > 0 && (
                <Suspense fallback={<Progress />}>
                    <CourseRows courses={archived} />
                </Suspense>
            )}
        </Screen>
    );
}
