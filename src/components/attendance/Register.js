import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { STATUSES } from '../../config/choices';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/theme';
import {
    isBelowGoal,
    missedLabel,
    missedOf,
    rateLabel,
    shortRateLabel,
    totalOf,
} from '../../utils/attendance/rate';
import { statusLetter } from '../../utils/attendance/register';
import { belowGoalFirst, statusIn } from '../../utils/attendance/rolls';
import { longDateLabel, shortMonthLabel, shortWeekdayLabel } from '../../utils/common/dateLabels';
import { dayOfMonth, weekdayOf } from '../../utils/common/dates';
import { fullName, withSharedShortNames } from '../../utils/common/names';
import { Box } from '../common/primitives';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Grid from '../grid/Grid';
import NameCell from '../grid/NameCell';
import { useMarkEditor } from './useMarkEditor';

const MarkCell = memo(function MarkCell({ roll, student, onEdit }) {
    const colors = useColors();
    const status = statusIn(roll, student.id);
    return (
        <Touchable
            aria-label={`${fullName(student)}, ${longDateLabel(roll.date)}, ${STATUSES[status] ?? 'not on this roll'}`}
            onPress={() => onEdit(roll, student)}
            style={styles.cell}
        >
            {status === 'present' && <Box style={[styles.tick, { borderColor: colors.present }]} />}
            {status && status !== 'present' && (
                <Text
                    variant="smallStrong"
                    tone={status}
                    center
                    style={[styles.letter, { backgroundColor: colors[`${status}Tint`] }]}
                >
                    {statusLetter(status)}
                </Text>
            )}
        </Touchable>
    );
});

const dayHeading = ({ date }) => (
    <Text
        variant="tiny"
        tone="soft"
        center
    >{`${shortWeekdayLabel(weekdayOf(date))}\n${dayOfMonth(date)}\n${shortMonthLabel(date)}`}</Text>
);

const rateCell = ({ counts }) => (
    <Box accessible role="img" aria-label={`${rateLabel(counts)}. ${missedLabel(counts)}`}>
        <Text
            center
            variant={isBelowGoal(counts) ? 'smallStrong' : 'small'}
            tone={isBelowGoal(counts) ? 'absent' : 'text'}
        >
            {shortRateLabel(counts)}
        </Text>
        <Text center variant="tiny" tone="soft">{`${missedOf(counts)}/${totalOf(counts)}`}</Text>
    </Box>
);

/** Students by day, with those below the goal first. */
export default function Register({ rolls, rows, matches, onOpenStudent }) {
    const editMark = useMarkEditor();
    const ordered = useMemo(() => [...new Set([...belowGoalFirst(rows), ...rows])], [rows]);
    const namesakes = useMemo(() => withSharedShortNames(rows.map(({ student }) => student)), [rows]);
    return (
        <Grid
            label="Register"
            startAtEnd
            headingHeight={60}
            rows={ordered.filter(({ student }) => matches(student))}
            rowKey={({ student }) => student.id}
            columns={rolls}
            columnKey={({ date }) => date}
            lead={{
                width: 76,
                render: ({ student }, width) => (
                    <NameCell
                        student={student}
                        width={width}
                        hasNamesake={namesakes.has(student)}
                        onOpen={onOpenStudent}
                    />
                ),
            }}
            cell={{
                width: 44,
                heading: dayHeading,
                render: ({ student }, roll) => <MarkCell roll={roll} student={student} onEdit={editMark} />,
            }}
            total={{
                width: 52,
                heading: (
                    <Text variant="tiny" tone="soft" center>
                        {'Rate,\nmissed'}
                    </Text>
                ),
                render: rateCell,
            }}
        />
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    // Two borders rather than an icon, since there are a hundred of these in view.
    tick: {
        width: 11,
        height: 6,
        borderLeftWidth: 1.5,
        borderBottomWidth: 1.5,
        transform: [{ rotate: '-45deg' }],
    },
    letter: { minWidth: 28, padding: 5, borderRadius: RADIUS.sm, overflow: 'hidden' },
});
