import { useState } from 'react';
import { useToday } from '../../hooks/useNow';
import { useCourses, useSchedules } from '../../hooks/useRecords';
import { indexById, newestFirst } from '../../utils/common/lists';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { matching } from '../../utils/lessons/library';
import { whenLabel } from '../../utils/lessons/planForm';
import Text from '../common/Text';
import SearchField from '../fields/SearchField';
import MenuSheet from '../sheets/MenuSheet';

const SHOWN = 8;

/** With `none`, the label of a choice that picks no lesson. */
export default function LessonPicker({ title, none, onPick }) {
    const today = useToday();
    const courses = indexById(useCourses());
    const plans = useSchedules().flatMap((schedule) => schedule.plans);
    const [query, setQuery] = useState('');
    const found = newestFirst(plans.filter(matching(query)));
    const items = found.slice(0, SHOWN).map((plan) => {
        const course = courses.get(plan.courseId) ?? null;
        return {
            course,
            label: plan.topic,
            detail: dotted(course && courseTitle(course), whenLabel(plan, today)),
            onPress: () => onPick(plan),
        };
    });
    return (
        <MenuSheet
            title={title}
            top={<SearchField label="Search lessons" value={query} onChange={setQuery} />}
            items={[none && { label: none, onPress: () => onPick(undefined) }, ...items]}
        >
            {found.length === 0 && (
                <Text tone="soft">
                    {plans.length === 0 ? 'You have no saved lessons yet.' : 'No lesson has those words.'}
                </Text>
            )}
        </MenuSheet>
    );
}
