import { groupBy } from './lists';
import { compareText, foldText } from './text';
import { oncePerRecord } from './values';

const firstLetter = (name) => Array.from(name)[0] ?? '';

// "de la Cruz" is filed under C.
const surnameLetter = (lastName) =>
    firstLetter(lastName.split(' ').find((word) => word !== word.toLowerCase()) ?? lastName).toUpperCase();

export const fullName = ({ firstName, lastName }) => `${firstName} ${lastName}`;

export const shortName = ({ firstName, lastName }) => `${firstName} ${surnameLetter(lastName)}.`;

/** The students whom a short name would not tell apart. */
export const withSharedShortNames = (students) =>
    new Set([...groupBy(students, shortName).values()].filter((group) => group.length > 1).flat());

/** The first name, or the full one if a classmate shares it. */
export const nameAmong = (students, student) =>
    students.some(({ id, firstName }) => firstName === student.firstName && id !== student.id)
        ? fullName(student)
        : student.firstName;

export const initialsOf = ({ firstName, lastName }) =>
    firstLetter(firstName).toUpperCase() + surnameLetter(lastName);

const searchable = (text) => foldText(text).replace(/['’.]/g, '');

const searchableNameOf = oncePerRecord((student) => searchable(fullName(student)));

/** Those with every word of the query in their name, in any order. */
export function searchByName(students, query) {
    const words = searchable(query).split(/[\s,-]+/);
    return students.filter((student) => words.every((word) => searchableNameOf(student).includes(word)));
}

/** `order` is 'firstName' or 'lastName'. */
export function sortByName(students, order = 'firstName') {
    const other = order === 'firstName' ? 'lastName' : 'firstName';
    return [...students].sort((a, b) => compareText(a[order], b[order]) || compareText(a[other], b[other]));
}
