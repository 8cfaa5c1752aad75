import { accountLock } from '../../src/services/accountLock';
import { newId } from './device';
import { memoryFiles } from './memoryFolder';

/** A device's services in memory. Its sign-in takes any email as the account's id. */
export function memoryServices(backend) {
    const never = () => () => {};
    let user = null;
    let remembered = null;
    let onChange = () => {};
    const signIn = async ({ email }) => (user = { uid: email.split('@')[0], email });
    const auth = {
        signIn,
        signUp: signIn,
        ready: async () => {},
        currentUser: () => user,
        onChange: (listener) => (onChange = listener),
        async signOut() {
            user = null;
            onChange();
        },
    };
    const network = { online: true, isOnline: () => network.online, subscribe: never };
    const lastUser = { read: async () => remembered, write: async (next) => (remembered = next) };
    return {
        accountLock,
        auth,
        files: memoryFiles(),
        lastUser,
        network,
        newId,
        onForeground: never,
        backend: async () => ({ auth, ...backend }),
    };
}
