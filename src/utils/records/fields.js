import { ENTITIES } from '../../config/entities';
import { isDate, isTime } from '../common/dates';

const isText = (value) => typeof value === 'string';
const isAbsent = (value) => value === undefined || value === null || value === '';
const within = (value, { min, max }) => value >= min && value <= max;
const unless = (valid, message) => (valid ? undefined : message);
const firstProblem = (problems) => Object.values(problems).find(Boolean);

export const lengthProblem = ({ length }, max) =>
    unless(length <= max, `Use at most ${max} characters; this has ${length}`);

const CHECKS = {
    id: (value) => unless(isText(value) && /^[\w-]{1,80}$/.test(value), 'Choose one'),
    date: (value) => unless(isDate(value), 'Pick a date'),
    time: (value) => unless(isTime(value), 'Pick a time'),
    dateAndTime(value) {
        const [date, time = '00:00'] = String(value).split('T');
        return unless(isDate(date) && isTime(time), 'Pick a date');
    },
    instant: (value) => unless(Number.isSafeInteger(value), 'Pick a date'),
    flag: (value) => unless(typeof value === 'boolean', 'Choose one'),
    oneOf: (value, { values }) => unless(values.includes(value), 'Choose one'),
    text: (value, { min, max }) =>
        isText(value) && value.length >= min ? lengthProblem(value, max) : 'Fill this in',
    integer: (value, field) =>
        unless(
            Number.isInteger(value) && within(value, field),
            `Enter a whole number from ${field.min} to ${field.max}`,
        ),
    decimal: (value, field) =>
        unless(
            Number.isFinite(value) && within(value, field),
            `Enter a number from ${field.min} to ${field.max}`,
        ),
    list(value, { item, max }) {
        if (!Array.isArray(value) || value.length > max) return `Keep this to ${max} items`;
        return firstProblem(value.map((entry) => fieldProblem(item, entry)));
    },
    shape: (value, { fields }) => firstProblem(problemsIn(fields, value ?? {})),
};

/** What is wrong with the value, in a teacher's words, or undefined. */
export const fieldProblem = (field, value) =>
    field.optional && isAbsent(value) ? undefined : CHECKS[field.type](value, field);

function problemsIn(fields, values) {
    const problems = Object.entries(fields).map(([name, field]) => [name, fieldProblem(field, values[name])]);
    return Object.fromEntries(problems.filter(([, problem]) => problem));
}

function tidyValue(field, value) {
    if (isText(value)) return value.trim();
    if (field.type === 'list' && Array.isArray(value))
        return value.map((item) => tidyValue(field.item, item));
    return field.type === 'shape' && value ? tidy(field.fields, value) : value;
}

function tidy(fields, values) {
    const tidied = {};
    for (const [name, field] of Object.entries(fields)) {
        const value = tidyValue(field, values[name]);
        if (!(field.optional && isAbsent(value))) tidied[name] = value;
    }
    return tidied;
}

/** The entity's own fields in the table's order, trimmed, without the optional ones that are empty. */
export const fieldsOf = (entity, values) => tidy(ENTITIES[entity].fields, values);

/** A message for each field that can't be stored. Forms name their fields; the store checks them all. */
export function problemsOf(entity, values, names = Object.keys(values)) {
    const fields = Object.fromEntries(
        Object.entries(ENTITIES[entity].fields).filter(([name]) => names.includes(name)),
    );
    return problemsIn(fields, tidy(fields, values));
}
