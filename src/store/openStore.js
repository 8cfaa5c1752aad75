import { configureStore } from '@reduxjs/toolkit';
import { createLedger, LEDGER_KEY } from '../storage/ledger';
import { openSlotFiles } from '../storage/slotFiles';
import { splitFileKey } from '../utils/records/fileKeys';
import { createJournal } from './journal';
import { createLoader } from './loader';
import { isLocalKey } from './local';
import { localChanged, reducers, statusChanged } from './reducers';

/** Opens one account from its folder, with no need of a network. */
export async function openStore({ uid, folder, newId, deviceNow = Date.now, mediaStore }) {
    const slots = await openSlotFiles(folder);
    const keys = slots.keys();
    const [ledgerFile, ...localFiles] = await slots.read([LEDGER_KEY, ...keys.filter(isLocalKey)]);
    const ledger = createLedger(slots, ledgerFile.data);

    const account = {
        uid,
        newId,
        deviceNow,
        mediaStore,
        ledger,
        queuedLocalKeys: new Set(),
        now: () => deviceNow() + ledger.read().clockOffset,
    };
    const store = configureStore({
        reducer: reducers,
        devTools: false,
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: account }, immutableCheck: false, serializableCheck: false }),
    });

    // What a damaged slot held may be on the server, so everything is pulled again. The slot is the only
    // sign of that need, and so stays where it is until the reset is on disk.
    async function recover(files) {
        const damaged = files.flatMap((file) => file.damaged);
        if (damaged.length === 0) return files;
        ledger.set({ cursors: {}, cursorResets: ledger.read().cursorResets + 1 });
        try {
            await ledger.flush();
            for (const slot of damaged) await slots.setAside(slot);
        } catch {
            store.dispatch(statusChanged({ saveFailed: true }));
        }
        return files;
    }

    const loader = createLoader({
        keys,
        dispatch: store.dispatch,
        readFiles: (fileKeys) => slots.read(fileKeys).then(recover),
    });
    Object.assign(account, { store, loader, journal: createJournal({ slots, ledger, store }) });

    if (ledgerFile.damaged.length > 0 || !ledgerFile.data) {
        // Its lists can't be trusted, so every file counts as pending until sync has looked at it.
        ledger.addTo('pending', keys);
        ledger.addTo('unswept', keys.map((key) => splitFileKey(key).scope).filter(Boolean));
    }
    await recover([ledgerFile, ...localFiles]);
    await Promise.all([loader.load(['profile', 'courses']), loader.loadFiles(ledger.read().pending)]);
    store.dispatch(localChanged(localFiles.map(({ key, data }) => [key, data])));
    store.dispatch(statusChanged({ pulledOnce: ledger.read().pulledOnce }));
    return account;
}
