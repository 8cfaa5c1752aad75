// In a browser the same files live in IndexedDB, keyed `folder/name`.
import { openDB } from 'idb';
import { groupBy } from '../utils/common/lists';

export const PRINT_FRAME_ID = 'page-to-print';

const STORE = 'files';
let connection;

function database() {
    connection ??= openDB('bellbook', 1, {
        upgrade: (db) => db.createObjectStore(STORE),
        terminated() {
            connection = undefined;
        },
    });
    return connection;
}

async function change(operation) {
    // Strict, so that "Saved" means on disk and not in the browser's buffer.
    const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
    await Promise.all([operation(transaction.store), transaction.done]);
}

async function entriesBetween(store, first, last) {
    const range = IDBKeyRange.bound(first, last);
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return keys.map((key, index) => [key, values[index]]);
}

export const files = {
    folder(name) {
        const prefix = `${name}/`;
        const everything = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        return {
            list: async () =>
                (await (await database()).getAllKeys(STORE, everything)).map((key) =>
                    key.slice(prefix.length),
                ),
            async readTexts(names) {
                const { store } = (await database()).transaction(STORE);
                // A request costs more than a small file does, so names that start alike are read as one range.
                const runs = groupBy(names.map((fileName) => prefix + fileName).sort(), (key) =>
                    key.split('.', 2).join(),
                );
                const found = new Map(
                    (
                        await Promise.all(
                            [...runs.values()].map((keys) => entriesBetween(store, keys[0], keys.at(-1))),
                        )
                    ).flat(),
                );
                return names.map((fileName) => found.get(prefix + fileName));
            },
            readBytes: async (fileName) => (await database()).get(STORE, prefix + fileName),
            write: (fileName, content) => change((store) => store.put(content, prefix + fileName)),
            remove: (fileName) => change((store) => store.delete(prefix + fileName)),
            erase: () => change((store) => store.delete(everything)),
        };
    },

    // Downloads go straight from memory, so all that lingers is the last page printed.
    clearCache: async () => document.getElementById(PRINT_FRAME_ID)?.remove(),

    discard: async (uri) => URL.revokeObjectURL(uri),

    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
