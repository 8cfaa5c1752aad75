import { themedStyles, useColors } from '../../context/ThemeContext';
import { firstWeekday } from '../../services/device';
import { RADIUS, SPACE } from '../../theme/theme';
import { longDateLabel, monthLabel, weekdayLetter } from '../../utils/common/dateLabels';
import {
    datesBetween,
    dayOfMonth,
    monthOf,
    monthRange,
    shiftMonth,
    weekdayOf,
    weekdaysFrom,
} from '../../utils/common/dates';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import { Box } from '../common/primitives';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Seven columns can't widen, so a day's figures keep their size; its spoken name has them in full.
const FIXED = { allowFontScaling: false, center: true };

/** `lookOf(date)` gives a day's { tone, caption, outlined, spoken }. Days to come can't be picked. */
export default function MonthCalendar({ month, onMonth, today, lookOf, onPick }) {
    const styles = useStyles();
    const colors = useColors();
    const weekdays = weekdaysFrom(firstWeekday());
    const { from, to } = monthRange(month);

    function renderDay(date) {
        const { tone, caption, outlined, spoken } = lookOf(date);
        return (
            <Touchable
                key={date}
                aria-label={[longDateLabel(date), spoken].filter(Boolean).join(', ')}
                disabled={date > today}
                onPress={() => onPick(date)}
                style={styles.column}
            >
                <Box
                    style={[
                        styles.day,
                        tone && { backgroundColor: colors[`${tone}Tint`] },
                        outlined && styles.outlined,
                        date === today && styles.today,
                    ]}
                >
                    <Text variant="small" tone={tone} style={styles.number} {...FIXED}>
                        {dayOfMonth(date)}
                    </Text>
                    {caption && (
                        <Text variant="tinyStrong" tone={tone} style={styles.caption} {...FIXED}>
                            {caption}
                        </Text>
                    )}
                </Box>
            </Touchable>
        );
    }

    return (
        <Card style={styles.card}>
            <Stack row gap="none" style={styles.heading}>
                <Text fill variant="strong" aria-live="polite">
                    {monthLabel(month)}
                </Text>
                <IconButton
                    bare
                    icon="back"
                    label="Previous month"
                    onPress={() => onMonth(shiftMonth(month, -1))}
                />
                <IconButton
                    bare
                    icon="forward"
                    label="Next month"
                    disabled={month >= monthOf(today)}
                    onPress={() => onMonth(shiftMonth(month, 1))}
                />
            </Stack>
            <Stack row wrap gap="none">
                {weekdays.map((weekday) => (
                    <Text key={weekday} variant="small" tone="soft" center aria-hidden style={styles.column}>
                        {weekdayLetter(weekday)}
                    </Text>
                ))}
                {weekdays.slice(0, weekdays.indexOf(weekdayOf(from))).map((weekday) => (
                    <Box key={weekday} style={styles.column} />
                ))}
                {datesBetween(from, to).map(renderDay)}
            </Stack>
        </Card>
    );
}

const useStyles = themedStyles((colors) => ({
    card: { padding: SPACE.sm, gap: 0 },
    heading: { paddingLeft: SPACE.sm },
    column: { width: '14.28%', padding: 1.5 },
    day: { height: 44, justifyContent: 'center', borderRadius: RADIUS.sm },
    outlined: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.soft },
    today: { borderWidth: 1.5, borderColor: colors.primary },
    number: { fontSize: 13, lineHeight: 17 },
    caption: { fontSize: 12, lineHeight: 15 },
}));
