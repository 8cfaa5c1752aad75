import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../../config/limits';
import { readRows } from '../../utils/classLists/readRows';
import { readText, TOO_LARGE } from '../../utils/classLists/readText';
import { PlainError } from '../../utils/common/errors';
import { loadOnce } from '../loadOnce';

const WHAT_TO_PICK = 'Pick a CSV, TSV, text or .xlsx file, or paste the names.';
const TEXT_EXTENSIONS = ['csv', 'tsv', 'tab', 'txt', 'text', undefined];

export const loadWorkbookReader = loadOnce(() => import('./workbook'));

async function readWorkbook(bytes) {
    const { readSheets } = await loadWorkbookReader();
    const sheets = await readSheets(bytes).catch((cause) => {
        throw cause instanceof PlainError
            ? cause
            : new PlainError(`This workbook is damaged or locked with a password. ${WHAT_TO_PICK}`, {
                  cause,
              });
    });
    // A cover sheet may come before the list.
    const outcomes = await Promise.allSettled(sheets.map(async (rows) => readRows(rows)));
    const readable = outcomes.flatMap(({ value }) => value ?? []);
    const isList = ({ names, rows }) =>
        (rows ?? names.filter(({ doubtful, lastName }) => lastName && !doubtful)).length > 1;
    if (readable.length === 0) throw outcomes[0]?.reason ?? new PlainError('This workbook has no sheets.');
    return readable.find(isList) ?? readable[0];
}

/** Reads { name, size, readBytes }. Resolves as `readRows` does, or rejects with a message for the teacher. */
export async function readClassListFile({ name, size, readBytes }) {
    const extension = /\.(\w+)$/.exec(name)?.[1].toLowerCase();
    if (size > LIMITS.classListBytes) throw new PlainError(TOO_LARGE);
    if (extension !== 'xlsx' && !TEXT_EXTENSIONS.includes(extension))
        throw new PlainError(`Bellbook can’t read .${extension} files. ${WHAT_TO_PICK}`);
    const bytes = await readBytes();
    if (bytes.length === 0) throw new PlainError('This file is empty.');
    if (extension === 'xlsx') return readWorkbook(bytes);
    const text = legacyHookDecode(bytes);
    if (text.includes('\0')) throw new PlainError(`This file doesn’t hold plain text. ${WHAT_TO_PICK}`);
    return readText(text);
}
