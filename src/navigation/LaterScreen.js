import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import CenteredPage from '../components/common/CenteredPage';
import EmptyState from '../components/common/EmptyState';
import MissingScreen from '../components/common/MissingScreen';
import Progress from '../components/common/Progress';
import { useAction } from '../hooks/useAction';
import { useCourse, useRecords } from '../hooks/useRecords';
import FirstSyncScreen from '../screens/setup/FirstSyncScreen';
import { isDate } from '../utils/common/dates';
import { loadLaterParts, useLaterParts } from './later';

function Fetching({ navigation }) {
    const { run: fetchParts, error } = useAction(loadLaterParts);
    useEffect(() => void fetchParts(), [fetchParts]);
    if (!error) return <Progress />;
    return (
        <CenteredPage>
            <EmptyState
                icon="cloudOff"
                title={error}
                message="This part of Bellbook hasn’t finished downloading."
            >
                <Button label="Try again" onPress={fetchParts} />
                <Button label="Go back" variant="tint" onPress={navigation.goBack} />
            </EmptyState>
        </CenteredPage>
    );
}

/** Finds the route's screen and hands it the course and student that the address names, if they exist. */
export default function LaterScreen({ route: { name, params = {} }, navigation }) {
    const Screen = useLaterParts()?.[name];
    const course = useCourse(params.courseId);
    const student = useRecords('students', params.studentId && course?.id).find(
        ({ id }) => id === params.studentId,
    );
    const pulledOnce = useSelector((state) => state.status.pulledOnce);

    if (!pulledOnce && name !== 'Settings') return <FirstSyncScreen />;
    if (!Screen) return <Fetching navigation={navigation} />;
    if (params.courseId && !course) return <MissingScreen what="course" />;
    if (params.studentId && !student) return <MissingScreen what="student" />;
    if ([params.date, params.from, params.to].some((date) => date && !isDate(date)))
        return <MissingScreen what="day" />;
    return <Screen params={params} navigation={navigation} course={course} student={student} />;
}
