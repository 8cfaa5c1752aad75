import { NEEDS_CONNECTION, PlainError } from '../utils/common/errors';

/** For code that a browser fetches late: keeps a success, and lets a failure be tried again. */
export function loadOnce(load) {
    let promise;
    return () => {
        promise ??= load().catch((cause) => {
            promise = undefined;
            throw new PlainError(NEEDS_CONNECTION, { cause });
        });
        return promise;
    };
}
