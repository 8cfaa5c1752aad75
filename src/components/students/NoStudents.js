import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

export default function NoStudents({ course }) {
    const { navigate } = useNavigation();
    return (
        <EmptyState
            icon="courses"
            title="No students yet"
            message="Paste their names, pick a file or photograph the class list."
        >
            <Button
                label="Import a class list"
                onPress={() => navigate('ClassList', { courseId: course.id })}
            />
            <Button
                variant="tint"
                label="Add student"
                onPress={() => navigate('StudentEdit', { courseId: course.id })}
            />
        </EmptyState>
    );
}
