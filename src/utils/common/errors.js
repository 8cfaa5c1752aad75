/** An error whose message is written for the teacher and may be shown as it is. */
export class PlainError extends Error {
    name = 'PlainError';
}

export const NEEDS_CONNECTION = 'Needs a connection';

export const messageOf = (error) =>
    error instanceof PlainError ? error.message : 'That didn’t work. Try again.';
