import Papa from 'papaparse';
import { LIMITS } from '../../config/limits';
import { PlainError } from '../common/errors';
import { findHeadingRow } from './columns';
import { looksLikeName, tidyCell, withoutMarker } from './names';
import { readRows } from './readRows';

const SEPARATORS = ['\t', ';', '|', ','];
const MOST_COLUMNS = 1000;

export const TOO_LARGE = 'This is too large for a class list. The limit is 2 MB.';

const parse = (text, delimiter, preview) =>
    Papa.parse(text, { delimiter, newline: '\n', preview, skipEmptyLines: 'greedy' });

// Papa's own guess goes by the first rows, so a title above the headings defeats it.
function separatorOf(text) {
    const rowsSplit = SEPARATORS.map(
        (separator) => parse(text, separator, 50).data.filter((row) => row.length > 1).length,
    );
    return SEPARATORS[rowsSplit.indexOf(Math.max(...rowsSplit))];
}

// "Fink, Iris" is one name as people write it. Columns have no space after the comma, or hold more than names.
function commasAreInNames(rows) {
    const split = rows.filter((row) => row.length > 1);
    const isWritten = (row) =>
        row.length <= 3 &&
        /^\s/.test(row[1]) &&
        looksLikeName(withoutMarker(tidyCell(row[0]))) &&
        looksLikeName(tidyCell(row.slice(1).join(' ')));
    const heading = findHeadingRow(rows.slice(0, 50));
    if (heading && rows[heading.rowIndex].length > 1) return false;
    return split.length * 2 <= rows.length || split.filter(isWritten).length * 2 > split.length;
}

/** Reads pasted text or the text of a file, whether it is a plain list or a table. */
export function readText(raw) {
    if (raw.length > LIMITS.classListBytes) throw new PlainError(TOO_LARGE);
    const text = raw
        .replace(/\r\n?/g, '\n')
        .replace(/^"?sep=."?\n/i, '')
        .replace(/([,;|\t]) +"/g, '$1"');
    const separator = separatorOf(text);
    const { data: rows, errors } = parse(text, separator);
    const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
    if (unclosed)
        throw new PlainError(
            `A quotation mark on line ${unclosed.row + 1} is never closed. Remove it and try again.`,
        );
    if (rows.some((row) => row.length > MOST_COLUMNS))
        throw new PlainError(`This has more than ${MOST_COLUMNS} columns, so it isn’t a class list.`);

    const isOneLineOfNames =
        rows.length === 1 &&
        rows[0].length > 2 &&
        rows[0].every((cell) => tidyCell(cell).includes(' ')) &&
        !findHeadingRow(rows);
    if (isOneLineOfNames) return readRows(rows[0].map((name) => [name]));
    return readRows(separator === ',' && commasAreInNames(rows) ? rows.map((row) => [row.join(',')]) : rows);
}
