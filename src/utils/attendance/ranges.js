import { dateRangeLabel, fullDateLabel } from '../common/dateLabels';
import { monthOf, monthRange } from '../common/dates';

/** A course lasts one school year, so this is all of its rolls. */
export const SCHOOL_YEAR = { label: 'This school year' };

export const thisMonth = (today) => ({ label: 'This month', ...monthRange(monthOf(today)) });

export const customRange = (from, to) => ({ label: dateRangeLabel(from, to, fullDateLabel), from, to });
