import { LIMITS } from '../../config/limits';
import { TOO_MANY_STUDENTS } from '../attendance/enrolment';
import { PlainError } from '../common/errors';
import { filledCells, findHeadingRow, guessColumns, isStaffRole, wordyColumns } from './columns';
import { looksLikeName, namesFromLines, tidyCell, withoutMarker } from './names';

// Room for titles, headings and staff around the largest class.
const MOST_ROWS = LIMITS.studentsPerCourse + 100;

function noNamesError(rows) {
    const cells = rows.flat().filter(Boolean);
    const mostly = (pattern) => cells.filter((cell) => pattern.test(cell)).length * 2 >= cells.length;
    if (cells.length === 0)
        return new PlainError('No names found: there are headings, but no names under them.');
    if (mostly(/@/))
        return new PlainError(
            'No names found: this holds email addresses. Use a list that has a name column.',
        );
    if (mostly(/\d/))
        return new PlainError(
            'No names found: this holds numbers or codes. Use a list that has a name column.',
        );
    return new PlainError(`No names found: this holds other text, starting “${cells[0].slice(0, 40)}”.`);
}

export function namesInColumns(rows, { first, last, full, role }) {
    const isStaff = (row) => isStaffRole(row[role]);
    if (full !== undefined && role === undefined) return namesFromLines(rows.map((row) => row[full] ?? ''));
    return rows.flatMap((row) => {
        if (full !== undefined)
            return namesFromLines([row[full] ?? '']).map((name) => ({ ...name, staff: isStaff(row) }));
        const [firstName, lastName] = [withoutMarker(row[first] ?? ''), withoutMarker(row[last] ?? '')];
        return firstName || lastName
            ? {
                  firstName,
                  lastName,
                  staff: isStaff(row),
                  doubtful: !looksLikeName(`${firstName} ${lastName}`),
              }
            : [];
    });
}

/** { names }, or { rows } when the teacher must choose the name columns. */
export function readRows(rawRows) {
    const filled = rawRows.filter((row) => row.some((cell) => cell.trim()));
    if (filled.length === 0) throw new PlainError('No names found: this is empty.');
    if (filled.length > MOST_ROWS) throw new PlainError(`This list is too long. ${TOO_MANY_STUDENTS}`);
    // Past this length a cell is no name, and is refused as too long whatever the rest of it says.
    const rows = filled.map((row) => row.map((cell) => tidyCell(cell.slice(0, LIMITS.line))));

    const heading = findHeadingRow(rows);
    const headingText = heading && rows[heading.rowIndex].join();
    const isTable = rows.filter((row) => filledCells(row) > 1).length * 2 > rows.length;
    const body = heading
        ? rows.slice(heading.rowIndex + 1).filter((row) => row.join() !== headingText)
        : rows;
    let columns = heading?.columns ?? (rows.every((row) => row.length === 1) ? { full: 0 } : undefined);
    if (!columns) {
        const dataRows = isTable ? rows.filter((row) => filledCells(row) > 1) : rows;
        const wordy = wordyColumns(dataRows);
        if (wordy.length === 0) throw noNamesError(rows);
        columns = guessColumns(dataRows, wordy);
        if (!columns) return { rows: dataRows };
    }
    const names = namesInColumns(body, columns);
    if (
        !names.some(
            ({ doubtful, lastName }, index) => !doubtful && (lastName || index > 0 || names.length === 1),
        )
    )
        throw noNamesError(body);
    return { names };
}
