// The vocabulary of the entity table. An optional field is left out when empty, never null.
export const id = { type: 'id' };
export const date = { type: 'date' }; // YYYY-MM-DD in the teacher's own time zone
export const time = { type: 'time' }; // HH:mm
export const dateAndTime = { type: 'dateAndTime' }; // YYYY-MM-DD, or YYYY-MM-DDTHH:mm
export const instant = { type: 'instant' }; // whole milliseconds since 1970
export const flag = { type: 'flag' };

export const text = (max, min = 0) => ({ type: 'text', min, max });
export const integer = (min, max) => ({ type: 'integer', min, max });
export const decimal = (min, max) => ({ type: 'decimal', min, max });
export const oneOf = (choices) => ({ type: 'oneOf', values: Object.keys(choices) });
export const listOf = (item, max) => ({ type: 'list', item, max });
export const shape = (fields) => ({ type: 'shape', fields });
export const optional = (field) => ({ ...field, optional: true });
