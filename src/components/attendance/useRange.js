import { useState } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { customRange, SCHOOL_YEAR, thisMonth } from '../../utils/attendance/ranges';
import { isDate, orderProblem } from '../../utils/common/dates';
import Columns from '../common/Columns';
import DateField from '../fields/DateField';
import FormSheet from '../sheets/FormSheet';
import MenuSheet from '../sheets/MenuSheet';

const validate = ({ from, to }) => ({
    from: !isDate(from) && 'Pick a date',
    to: isDate(to) ? orderProblem(from, to) : 'Pick a date',
});

/** The dates that a history covers, as [range, openChooser]. */
export function useRange({ from, to } = {}) {
    const { openSheet } = useOverlays();
    const today = useToday();
    const month = thisMonth(today);
    const [range, setRange] = useState(from && to ? customRange(from, to) : SCHOOL_YEAR);

    const chooseDates = () =>
        openSheet(
            <FormSheet
                title="Choose dates"
                initial={{ from: range.from ?? month.from, to: range.to ?? today }}
                validate={validate}
                submitLabel="Show these dates"
                onSubmit={(dates) => setRange(customRange(dates.from, dates.to))}
            >
                {({ field }) => (
                    <Columns>
                        <DateField label="From" {...field('from')} />
                        <DateField label="To" {...field('to')} />
                    </Columns>
                )}
            </FormSheet>,
        );

    const presets = [month, SCHOOL_YEAR].map((preset) => ({
        label: preset.label,
        selected: preset.label === range.label,
        onPress: () => setRange(preset),
    }));
    return [
        range,
        () =>
            openSheet(
                <MenuSheet
                    title="Show attendance for"
                    items={[...presets, { label: 'Choose dates', onPress: chooseDates }]}
                />,
            ),
    ];
}
