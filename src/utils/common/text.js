export { countLabel } from '../../../functions/common/countLabel';

// Letters that have no accent to take off.
const PLAIN_SPELLING = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export const compareText = (a, b) => collator.compare(a, b);

/** Orders dates, times and other values that sort by code point. */
export const comparePlain = (a, b) => (a < b ? -1 : Number(a > b));

/** "Ana", "Ana and Ben", "Ana, Ben and Cy" */
export const listLabel = (items) =>
    items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the parts that have something to say: "10:00 · Maths 5A". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Without case or accents, so that "chloe" finds "Chloé". */
export const foldText = (text) =>
    text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|[łøđıßæœ]/g, (letter) => PLAIN_SPELLING[letter] ?? '');
