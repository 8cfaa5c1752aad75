import { accountLock } from './accountLock';
import { files } from './files';
import { onForeground } from './foreground';
import { newId } from './ids';
import { lastUser } from './lastUser';
import { loadOnce } from './loadOnce';
import { network } from './network';

/**
 * Everything the app needs from outside itself.
 *
 * @param {object} handedIn
 * @param {() => Promise<object>} handedIn.loadBackend Resolves to the result of `createBackend`.
 * @param {import('./mediaStore').MediaStore} [handedIn.mediaStore]
 * @param {string} [handedIn.assistantNote] Shown beside each suggestion, to say where drafts come from.
 */
export const createServices = ({ loadBackend, ...handedIn }) => ({
    accountLock,
    files,
    lastUser,
    network,
    newId,
    onForeground,
    backend: loadOnce(loadBackend),
    ...handedIn,
});
