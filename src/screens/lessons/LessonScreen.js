import { useState } from 'react';
import MissingScreen from '../../components/common/MissingScreen';
import { usePlanDraft } from '../../hooks/usePlanDraft';
import LessonBrief from './LessonBrief';
import LessonEditor from './LessonEditor';

function Lesson({ params, navigation }) {
    const editing = usePlanDraft(params);
    const [found] = useState(editing.started || editing.unsaved || Boolean(params.fresh));
    if (!found && !editing.saved) return <MissingScreen what="lesson" />;
    const Stage = editing.started ? LessonEditor : LessonBrief;
    return (
        <Stage
            editing={editing}
            where={{ id: params.planId, courseId: params.courseId }}
            onDone={navigation.goBack}
        />
    );
}

export default function LessonScreen({ params, navigation }) {
    return <Lesson key={params.planId} params={params} navigation={navigation} />;
}
