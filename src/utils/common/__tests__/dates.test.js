import fc from 'fast-check';
import { relativeDateLabel } from '../dateLabels';
import {
    datesBetween,
    daysBetween,
    isDate,
    monthRange,
    shiftDate,
    shiftMonth,
    weekdayOf,
    weekdaysFrom,
    weekStartOf,
} from '../dates';

test('only real calendar dates count as dates', () => {
    expect(['2028-02-29', '2027-02-29', '2027-13-01', '1/2/2027', undefined].map(isDate)).toEqual([
        true,
        false,
        false,
        false,
        false,
    ]);
});

test('months roll over the year and know their last day', () => {
    expect(shiftMonth('2026-12', 1)).toBe('2027-01');
    expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a week starts on the day that the locale names', () => {
    expect(weekStartOf('2027-01-10', 1)).toBe('2027-01-04');
    expect(weekStartOf('2027-01-10', 7)).toBe('2027-01-10');
    expect(weekdaysFrom(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test('nearby days are named, and distant ones carry their year', () => {
    expect(relativeDateLabel('2026-12-31', '2027-01-01')).toBe('Yesterday');
    expect(relativeDateLabel('2025-12-31', '2027-01-01')).toContain('2025');
});

test('shifting, counting and listing days agree', () => {
    fc.assert(
        fc.property(fc.nat(4000), fc.nat(60), (offset, days) => {
            const from = shiftDate('2020-01-01', offset);
            const to = shiftDate(from, days);
            expect(daysBetween(from, to)).toBe(days);
            expect(datesBetween(from, to)).toHaveLength(days + 1);
            expect(weekdayOf(to)).toBe(((weekdayOf(from) + days - 1) % 7) + 1);
        }),
    );
});
