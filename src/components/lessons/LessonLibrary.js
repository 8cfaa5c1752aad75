import { memo, useMemo } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { groupByUnit, matching } from '../../utils/lessons/library';
import { whenLabel } from '../../utils/lessons/planForm';
import Button from '../common/Button';
import CardList, { byPlace } from '../common/CardList';
import EmptyState from '../common/EmptyState';
import CopySheet from './CopySheet';
import LessonRow from './LessonRow';
import { useLessonMenu } from './useLessonMenu';

const courseIn = (schedules, courseId) => schedules.find(({ course }) => course?.id === courseId).course;

const unitSections = (schedules, openSheet) =>
    groupByUnit(schedules.flatMap(({ plans }) => plans)).map(({ courseId, unit, plans }) => ({
        title: dotted(
            schedules.length > 1 && courseId && courseTitle(courseIn(schedules, courseId)),
            unit ?? 'No unit',
        ),
        action: unit && (
            <Button
                variant="link"
                label="Copy unit"
                aria-label={`Copy unit ${unit}`}
                onPress={() => openSheet(<CopySheet plans={plans} name={unit} />)}
            />
        ),
        data: plans,
    }));

/** The schedules' lessons that match `query`, by unit. */
export default memo(function LessonLibrary({ schedules, query }) {
    const { openSheet } = useOverlays();
    const openMenu = useLessonMenu();
    const today = useToday();
    const units = useMemo(() => unitSections(schedules, openSheet), [schedules, openSheet]);
    const matches = matching(query);
    const sections = units.map(({ title, action, data }) => ({ title, action, data: data.filter(matches) }));
    const nothing =
        units.length === 0 ? (
            <EmptyState
                icon="book"
                title="No lessons yet"
                message="Tap New lesson, type a topic, and start from a suggestion, a template or a blank page."
            />
        ) : (
            <EmptyState icon="search" title="No lesson has those words" />
        );

    return (
        <CardList
            header={sections.every(({ data }) => data.length === 0) && nothing}
            sections={sections}
            rowsInView={11}
            keyOf={byPlace}
            query={query}
            renderItem={(plan) => (
                <LessonRow
                    plan={plan}
                    course={courseIn(schedules, plan.courseId)}
                    detail={whenLabel(plan, today)}
                    onMenu={openMenu}
                />
            )}
        />
    );
});
