const MONTH = '\\p{L}{3,}\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th|er|\\.)?';
const OF = '(?: of| de)? ';
const WITH_SEPARATORS = `\\d{1,4}[./-](?:\\d{1,2}|${MONTH})[./-]\\d{1,4}`;
const IN_WORDS = `(?:${DAY}${OF}${MONTH}|${MONTH} ${DAY}),?${OF}\\d{4}`;
const WRITTEN_DATE = new RegExp(`\\b(?:${WITH_SEPARATORS}|${IN_WORDS})\\b`, 'gu');

const asKey = (digits) => digits.map(Number).join();

function spellingsOf(birthDate) {
    const [year, month, day] = birthDate.split('-');
    const yearLast = [year, year.slice(2)].flatMap((last) => [
        [day, month, last],
        [month, day, last],
        [day, last],
    ]);
    return [[year, month, day], ...yearLast].map(asKey);
}

/** Takes the students' birth dates out of text. A month's name can be in any language, so there the day and year decide. */
export function birthDateHider(students) {
    const known = new Set(students.flatMap(({ birthDate }) => (birthDate ? spellingsOf(birthDate) : [])));
    return (text) =>
        text.replace(WRITTEN_DATE, (written) =>
            known.has(asKey(written.match(/\d+/g))) ? '[date]' : written,
        );
}
