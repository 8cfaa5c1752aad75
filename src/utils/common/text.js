const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareText = (a, b) => collator.compare(a, b);

/** Orders dates, times and other values that sort by code point. */
export const comparePlain = (a, b) => (a < b ? -1 : Number(a > b));

/** "1 class", "2 classes" */
export const countLabel = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "Ana", "Ana and Ben", "Ana, Ben and Cy" */
export const listLabel = (items) =>
    items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the parts that have something to say: "10:00 · Maths 5A". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Without case or accents, so that "chloe" finds "Chloé". */
export const foldText = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
