import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { draftsIn } from '../store/local';

// An undefined param would be written into the browser's address as a word.
const defined = (params) => JSON.parse(JSON.stringify(params));

/** The ways into the screens that many others lead to. */
export function useOpen() {
    const { navigate } = useNavigation();
    const { newId } = useServices();
    const store = useStore();

    return useMemo(() => {
        const go = (screen, params) => navigate(screen, defined(params));
        const lessonDraft = ({ id, courseId }, when) =>
            go('Lesson', { planId: id, courseId, fresh: 'yes', ...when });
        return {
            course: (courseId, tab = 'Students') => go('Course', { courseId, screen: tab }),
            daysOff: () => navigate('DaysOff'),
            roll: (courseId, date) => go('Roll', { courseId, date }),
            student: ({ id, courseId }, { from, to } = {}) =>
                go('Student', { courseId, studentId: id, from, to }),
            dailyLog: ({ id, courseId }, date) => go('DailyLogEntry', { courseId, studentId: id, date }),
            lesson: ({ id, courseId }) => go('Lesson', { planId: id, courseId }),
            teach: ({ id, courseId }) => go('Teach', { planId: id, courseId }),
            newMaterial: (plan) => go('Material', { planId: plan?.id, courseId: plan?.courseId }),
            lessonDraft,
            /** Picks up the unsaved draft for that class, if there is one. */
            newLesson({ course, date, slot } = {}) {
                const begun = draftsIn(store.getState().local).find(
                    ({ kind, value }) =>
                        kind === 'plan' &&
                        date &&
                        !value.base.id &&
                        value.plan.courseId === course?.id &&
                        value.plan.date === date &&
                        value.plan.start === slot?.start,
                );
                lessonDraft(begun ?? { id: newId(), courseId: course?.id }, { date, start: slot?.start });
            },
        };
    }, [navigate, newId, store]);
}
