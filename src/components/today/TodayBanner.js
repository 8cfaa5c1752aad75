import { useSelector } from 'react-redux';
import { useLocal } from '../../hooks/useLocal';
import { useOpen } from '../../hooks/useOpen';
import { SAVE_FAILED } from '../../store/journal';
import { preferenceKey } from '../../store/local';
import { shortDateLabel } from '../../utils/common/dateLabels';
import { comparePlain } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { missedRollDates } from '../../utils/timetable/missedRolls';
import Notice from '../common/Notice';
import { useCalendarEdit } from '../courses/useCalendarEdit';

const SKIPPED_ROLLS = preferenceKey('skippedRolls');

/** Only the most pressing thing, so that banners never push the day's classes out of sight. */
export default function TodayBanner({ recent, daysOff, today, rollDrafts }) {
    const open = useOpen();
    const { cancelClass } = useCalendarEdit();
    const saveFailed = useSelector((state) => state.status.saveFailed);
    const [skipped = [], setSkipped] = useLocal(SKIPPED_ROLLS);
    if (saveFailed) return <Notice message={SAVE_FAILED} />;

    const [unsaved] = recent.flatMap(({ course }) =>
        rollDrafts.filter(({ courseId }) => courseId === course.id).map(({ id }) => ({ course, date: id })),
    );
    const missed = recent
        .flatMap((each) =>
            missedRollDates({ ...each, daysOff, today }).map((date) => ({
                course: each.course,
                date,
                key: `${each.course.id} ${date}`,
            })),
        )
        .sort((a, b) => comparePlain(b.date, a.date));
    const [latest, ...more] = missed.filter(({ key }) => !skipped.includes(key));
    if (!unsaved && !latest) return null;

    const { course, date } = unsaved ?? latest;
    const which = `${courseTitle(course)} on ${shortDateLabel(date)}`;
    const openRoll = () => open.roll(course.id, date);
    if (unsaved)
        return (
            <Notice
                tone="late"
                icon="calendarClock"
                message={`The roll for ${which} is not saved`}
                actions={[{ label: 'Finish it', onPress: openRoll }]}
            />
        );

    // Keeping only the keys still missed stops the list from growing.
    const skip = () =>
        setSkipped(missed.map(({ key }) => key).filter((key) => key === latest.key || skipped.includes(key)));
    return (
        <Notice
            tone="late"
            icon="calendarClock"
            message={`No roll for ${which}${more.length > 0 ? `, and ${more.length} more` : ''}`}
            actions={[
                { label: 'Skip', onPress: skip },
                { label: 'No class', onPress: () => cancelClass(course, date) },
                { label: 'Take it', onPress: openRoll },
            ]}
        />
    );
}
