import { useState } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { dayMonthLabel, relativeDateLabel } from '../../utils/common/dateLabels';
import { monthOf, shiftDate } from '../../utils/common/dates';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Sheet from '../sheets/Sheet';
import MonthCalendar from './MonthCalendar';

function DayPicker({ date, today, onChange }) {
    const { closeSheet } = useOverlays();
    const [month, setMonth] = useState(monthOf(date));
    function pick(picked) {
        closeSheet();
        onChange(picked);
    }
    return (
        <Sheet title="Pick a day">
            <MonthCalendar
                month={month}
                onMonth={setMonth}
                today={today}
                lookOf={(day) => (day === date ? { tone: 'primary', spoken: 'chosen' } : {})}
                onPick={pick}
            />
            <Button variant="tint" label="Today" onPress={() => pick(today)} />
        </Sheet>
    );
}

/** Steps through today and earlier days. */
export default function DateStepper(props) {
    const { openSheet } = useOverlays();
    const { date, today, onChange } = props;
    const label = date === today ? `Today, ${dayMonthLabel(date)}` : relativeDateLabel(date, today);
    return (
        <Stack row gap="sm">
            <IconButton icon="back" label="Previous day" onPress={() => onChange(shiftDate(date, -1))} />
            <Stack fill>
                <Button
                    variant="tint"
                    icon="calendar"
                    label={label}
                    onPress={() => openSheet(<DayPicker {...props} />)}
                />
            </Stack>
            <IconButton
                icon="forward"
                label="Next day"
                disabled={date >= today}
                onPress={() => onChange(shiftDate(date, 1))}
            />
        </Stack>
    );
}
