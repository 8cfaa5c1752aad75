// Turns written names into the entries of the review list: { firstName, lastName, ticked, note }.
import { LIMITS } from '../../config/limits';
import { fullName } from '../common/names';
import { foldText } from '../common/text';

const PARTICLES = new Set(
    'al bin bint da das de del dela della den der di do dos du el ibn la las le los mac st st. ten ter van von y zu'.split(
        ' ',
    ),
);
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const LIST_MARKER = /^(?:[#(]?\d+\s*[.):\-–]*\s*|[•·*▪◦●○‣☐□✓>]+\s*|[-–—]+\s*(?=\p{L})|[a-z]\)\s+)+/u;
const HEADING_WORDS =
    /\b(class|list|roster|register|students|pupils|attendance|totals?|report|export(ed)?|generated|teacher|school|lista|klasse|classe)\b/i;
const ASIDE = /\([^()]*\)|\[[^[\]]*\]/g;
const MOST_WORDS = 7;

export const UNREADABLE_CAUSE =
    'Some letters can’t be read, because the file isn’t Unicode text. Pick the workbook itself or paste the names.';

export const tidyCell = (cell) =>
    cell
        .normalize('NFC')
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

export const withoutMarker = (line) => line.replace(LIST_MARKER, '');

export const looksLikeName = (text) =>
    /\p{L}/u.test(text) && !/[\d@:=/_{}]/.test(text) && text.split(' ').length <= MOST_WORDS;

/** "Fink, Iris" is last name first. Otherwise the last word is the last name, with its particles. */
function splitName(written) {
    const [beforeComma, ...rest] = written
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean);
    const suffixes = rest.filter((part) => SUFFIX.test(part));
    const given = rest.filter((part) => !SUFFIX.test(part));
    if (given.length > 0)
        return { firstName: given.join(' '), lastName: [beforeComma, ...suffixes].join(' ') };

    const words = [...(beforeComma ?? '').split(' '), ...suffixes];
    let cut = Math.max(1, words.length - (SUFFIX.test(words.at(-1)) ? 2 : 1));
    while (cut > 1 && PARTICLES.has(words[cut - 1].toLowerCase())) cut -= 1;
    // A first name may be Al or Van, but is never a small "de".
    if (cut === 1 && PARTICLES.has(words[0])) cut = 0;
    // "y" joins two last names, so the word before it belongs too.
    if (cut > 1 && words[cut] === 'y') cut -= 1;
    return { firstName: words.slice(0, cut).join(' '), lastName: words.slice(cut).join(' ') };
}

/** A line that may be a title or a total stays in the list, unticked, so that nothing is dropped unseen. */
export function namesFromLines(lines) {
    const written = lines
        .map((line) => withoutMarker(tidyCell(line)))
        .filter((line) => /[\p{L}\ufffd]/u.test(line));
    return written.map((line, index) => {
        const atAnEnd = index < 3 || index >= written.length - 2;
        const name = tidyCell(line.replace(ASIDE, ' ')) || line;
        return {
            ...splitName(name),
            aside: line.match(ASIDE)?.join(' '),
            doubtful: !looksLikeName(name) || (atAnEnd && HEADING_WORDS.test(line)),
        };
    });
}

export const isUnreadable = (entry) => fullName(entry).includes('\ufffd');

/** What must be fixed before a ticked entry can be added. */
export function entryProblem(entry) {
    const [first, last] = [entry.firstName.trim(), entry.lastName.trim()];
    if (isUnreadable(entry)) return 'Fix the unreadable letters';
    if (!first || !last) return `Add a ${first ? 'last' : 'first'} name`;
    return Math.max(first.length, last.length) > LIMITS.name
        ? `Keep each name to ${LIMITS.name} characters`
        : undefined;
}

export function toReviewEntries(names, existingStudents) {
    // Counted, so that a second student of the same name still starts ticked.
    const unmatched = new Map();
    // In any order, since the list may yet be swapped.
    const keyOf = (name) => foldText(fullName(name)).split(' ').sort().join();
    for (const student of existingStudents)
        unmatched.set(keyOf(student), (unmatched.get(keyOf(student)) ?? 0) + 1);

    function reasonToLeaveOut(name) {
        if (name.staff) return 'Listed as staff';
        if (name.doubtful) return 'This may not be a name';
        if (!name.firstName || !name.lastName) return 'Needs a first and a last name';
        if (!unmatched.get(keyOf(name))) return undefined;
        unmatched.set(keyOf(name), unmatched.get(keyOf(name)) - 1);
        return 'Already in this course';
    }

    return names.map((name, key) => {
        const reason = reasonToLeaveOut(name);
        const note = reason ?? (name.aside && `Left out: ${name.aside}`);
        return { key, firstName: name.firstName, lastName: name.lastName, ticked: !reason, note };
    });
}

export const swapNames = (entry) => ({ ...entry, firstName: entry.lastName, lastName: entry.firstName });
