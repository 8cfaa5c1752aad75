import { useMemo, useState } from 'react';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import PageWidth from '../../components/common/PageWidth';
import ScreenBody from '../../components/common/ScreenBody';
import MenuSheet from '../../components/sheets/MenuSheet';
import NoStudents from '../../components/students/NoStudents';
import StudentRow from '../../components/students/StudentRow';
import { useNameOrderItems } from '../../components/students/useNameOrderItems';
import { useNameSearch } from '../../components/students/useNameSearch';
import { useOpenCourse } from '../../context/CourseContext';
import { useOverlays } from '../../context/OverlayContext';
import { useHeaderPress } from '../../hooks/useHeaderPress';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useRolls, useStudents } from '../../hooks/useRecords';
import { hasLeft } from '../../utils/attendance/enrolment';
import { mostMissedFirst, tallyStudents } from '../../utils/attendance/rolls';

export default function StudentsTab({ navigation: { navigate } }) {
    const course = useOpenCourse();
    const { openSheet } = useOverlays();
    const open = useOpen();
    const today = useToday();
    const students = useStudents(course.id);
    const rolls = useRolls(course.id);
    const [byMissed, setByMissed] = useState(false);

    const byName = useNameOrderItems(() => setByMissed(false)).map((item) => ({
        ...item,
        selected: item.selected && !byMissed,
    }));
    useHeaderPress(() =>
        openSheet(
            <MenuSheet
                title="Sort students"
                items={[
                    ...byName,
                    {
                        icon: 'chart',
                        label: 'Sort by classes missed',
                        selected: byMissed,
                        onPress: () => setByMissed(true),
                    },
                ]}
            />,
        ),
    );

    const { box, query, matches } = useNameSearch(students);
    const tallies = useMemo(() => tallyStudents(rolls, students), [rolls, students]);
    const sections = useMemo(() => {
        const sorted = (byMissed ? mostMissedFirst(tallies) : tallies).filter(({ student }) =>
            matches(student),
        );
        return [
            { data: sorted.filter(({ student }) => !hasLeft(student, today)) },
            { title: 'Left the course', data: sorted.filter(({ student }) => hasLeft(student, today)) },
        ];
    }, [tallies, matches, byMissed, today]);

    if (students.length === 0)
        return (
            <ScreenBody>
                <NoStudents course={course} />
            </ScreenBody>
        );
    const footer = (
        <>
            <Button
                variant="tint"
                beside
                label="Import a list"
                onPress={() => navigate('ClassList', { courseId: course.id })}
            />
            <Button
                grow
                label="Add student"
                onPress={() => navigate('StudentEdit', { courseId: course.id })}
            />
        </>
    );
    return (
        <ScreenBody list footer={footer}>
            {box && <PageWidth>{box}</PageWidth>}
            <CardList
                query={query}
                sections={sections}
                keyOf={({ student }) => student.id}
                renderItem={(tally) => <StudentRow {...tally} onPress={() => open.student(tally.student)} />}
            />
        </ScreenBody>
    );
}
