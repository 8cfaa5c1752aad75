import { memo, Suspense } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useOpen } from '../../hooks/useOpen';
import { useCourse, useRecords } from '../../hooks/useRecords';
import { tracksCatchUp } from '../../utils/courses/courses';
import AddRow from '../common/AddRow';
import Row from '../common/Row';
import Section from '../common/Section';
import MaterialRow from '../materials/MaterialRow';
import MarkTaughtSheet from './MarkTaughtSheet';
import WhoMissed from './WhoMissed';

function Materials({ plan }) {
    const open = useOpen();
    const materials = useRecords('materials').filter(({ lessonPlanId }) => lessonPlanId === plan.id);
    return (
        <Section title="Materials">
            {materials.map((material) => (
                <MaterialRow key={material.id} material={material} />
            ))}
            <AddRow label="Make a material" onPress={() => open.newMaterial(plan)} />
        </Section>
    );
}

/** What surrounds a saved lesson: how it went, who missed it, and its materials. */
export default memo(function LessonRecord({ plan }) {
    const { openSheet } = useOverlays();
    const course = useCourse(plan.courseId);
    return (
        <Suspense>
            {plan.taught && (
                <Section title="How it went">
                    <Row
                        plain
                        title={plan.reflection ?? 'Taught'}
                        subtitle={plan.reteach && 'Needs reteaching'}
                        subtitleTone="late"
                        onPress={() => openSheet(<MarkTaughtSheet plan={plan} />)}
                    />
                </Section>
            )}
            {course && plan.date && tracksCatchUp(course) && <WhoMissed plan={plan} />}
            <Materials plan={plan} />
        </Suspense>
    );
});
