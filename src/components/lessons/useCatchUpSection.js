import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useRolls, useSchedule } from '../../hooks/useRecords';
import { setCaughtUp } from '../../store/changes/attendance';
import { hiderFor } from '../../store/scrubber';
import { shortDateLabel } from '../../utils/common/dateLabels';
import { countLabel, dotted } from '../../utils/common/text';
import { tracksCatchUp } from '../../utils/courses/courses';
import { catchUpSheet } from '../../utils/documents/lessonPages';
import { lessonsToCatchUp } from '../../utils/lessons/catchUp';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';

/** The lessons that a student missed, as a section of their profile. */
export function useCatchUpSection(course, student) {
    const { openSheet } = useOverlays();
    const { edit } = useEdit();
    const dispatch = useDispatch();
    const rolls = useRolls(course.id);
    const { plans } = useSchedule(course.id);
    const debts = tracksCatchUp(course) ? lessonsToCatchUp(student.id, plans, rolls) : [];

    const page = async () =>
        catchUpSheet({
            course,
            student,
            plans: debts.map(({ plan }) => plan).reverse(),
            hideOthers: await dispatch(hiderFor(student)),
        });
    const share = () =>
        openSheet(
            <MenuSheet
                title="Catch-up sheet"
                subtitle={`${countLabel(debts.length, 'lesson')}, naming no other student`}
                items={pageItems('the sheet', page)}
            />,
        );
    const detailOf = ({ date, objectives, homework }) =>
        dotted(
            shortDateLabel(date),
            `${countLabel(objectives.length, 'objective')}${homework ? ', homework' : ''}`,
        );

    return {
        title: 'To catch up on',
        action: <Button variant="link" label="Share catch-up sheet" onPress={share} />,
        data: debts.map((debt) => ({
            id: debt.plan.id,
            render: () => (
                <CheckRow
                    title={debt.plan.topic}
                    subtitle={detailOf(debt.plan)}
                    value={false}
                    onChange={() => edit(setCaughtUp([debt], true), 'Caught up')}
                />
            ),
        })),
    };
}
