/** A callable's error `code`, a `reason` that is safe to log, and perhaps an `explanation` for the teacher. */
export class Refusal extends Error {
    constructor(code, reason, explanation) {
        super(reason);
        Object.assign(this, { code, reason, explanation });
    }
}

export const modelFailure = (reason) => new Refusal('unavailable', `model-${reason}`);
