import { sweep } from '../store/sweep';
import { measureClock, restampFutureEdits } from './clock';
import { pull } from './pull';
import { push } from './push';

/** One full exchange with the server. The pull comes first, so that restamping knows the server's stamps. */
export async function syncRound(account, remote) {
    await pull(account, remote, await measureClock(account, remote));
    await account.store.dispatch(sweep());
    await restampFutureEdits(account);
    await push(account, remote);
}
