const MONTH = '\\p{L}{3,}\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th|er|\\.)?';
const OF = '(?: of| de)? ';
const WRITTEN_DATE = new RegExp(
    `\\b(?:\\d{1,4}[./-]\\d{1,2}[./-]\\d{1,4}|(?:${DAY}${OF}${MONTH}|${MONTH} ${DAY}),?${OF}\\d{4})\\b`,
    'gu',
);

const inAnyOrder = (digits) => digits.map(Number).sort().join();

/** Takes the students' birth dates out of text. A month's name can be in any language, so there the day and year decide. */
export function birthDateHider(students) {
    const known = new Set(
        students.flatMap(({ birthDate }) => {
            const [year, month, day] = birthDate?.split('-') ?? [];
            return year
                ? [
                      [year, month, day],
                      [year.slice(2), month, day],
                      [year, day],
                  ].map(inAnyOrder)
                : [];
        }),
    );
    return (text) =>
        text.replace(WRITTEN_DATE, (written) =>
            known.has(inAnyOrder(written.match(/\d+/g))) ? '[date]' : written,
        );
}
