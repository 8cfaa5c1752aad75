import { NEEDS_CONNECTION, PlainError } from '../utils/common/errors';

const TIMEOUT_MS = 30_000;

const COULD_NOT_GENERATE = "Couldn't generate; try again";

/** Sends a { name, request } from utils/assistant/requests. It rejects only with words for the teacher. */
export async function askAssistant({ backend, network }, { name, request }) {
    if (!network.isOnline()) throw new PlainError(NEEDS_CONNECTION);
    try {
        return await (await backend()).call(name, request, TIMEOUT_MS);
    } catch (cause) {
        throw new PlainError(cause.details?.explanation ?? COULD_NOT_GENERATE, { cause });
    }
}
