// Device writes are not atomic, so each file has two slots: one holds the last good copy while the other
// is written. A slot is `key.a.json` or `key.b.json`, holding { format, sequence, data }.

const FORMAT_VERSION = 1;

const SLOT_ENDING = '.a.json'.length;
const HEADER = /^\{"format":(\d+)(?:,"sequence":(\d+))?/;

export class NewerFormatError extends Error {
    name = 'NewerFormatError';
}

const slotName = (key, slot) => `${key}.${slot}.json`;
const isSlot = (name) => name.endsWith('.a.json') || name.endsWith('.b.json');
const otherSlot = (slot) => (slot === 'a' ? 'b' : 'a');

function parseData(text) {
    try {
        return JSON.parse(text).data;
    } catch {
        return undefined;
    }
}

export async function openSlotFiles(folder) {
    const onDisk = new Set((await folder.list()).filter(isSlot));
    const heads = new Map();

    async function removeSlot(name) {
        await folder.remove(name);
        onDisk.delete(name);
    }

    // The header alone orders the slots, so the older one is parsed only when the newer one fails.
    function chooseSlot(key, texts) {
        const slots = ['a', 'b']
            .map((slot) => ({ slot, name: slotName(key, slot), text: texts.get(slotName(key, slot)) }))
            .filter(({ text }) => text !== undefined)
            .map((slot) => {
                const [, format, sequence = Number.MAX_VALUE] = HEADER.exec(slot.text) ?? [];
                if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();
                return { ...slot, sequence: Number(sequence) };
            })
            .sort((a, b) => b.sequence - a.sequence);
        const damaged = [];
        for (const { slot, name, text, sequence } of slots) {
            const data = Number.isSafeInteger(sequence) ? parseData(text) : undefined;
            if (data !== undefined) {
                heads.set(key, { slot, sequence });
                return { key, data, damaged };
            }
            damaged.push({ key, slot, name, text });
        }
        return { key, damaged };
    }

    return {
        keys: () => [...new Set([...onDisk].map((name) => name.slice(0, -SLOT_ENDING)))],

        /** [{ key, data, damaged }]. A file that exists must be read before it is written. */
        async read(keys) {
            const names = keys
                .flatMap((key) => [slotName(key, 'a'), slotName(key, 'b')])
                .filter((name) => onDisk.has(name));
            const texts = await folder.readTexts(names);
            const byName = new Map(names.map((name, index) => [name, texts[index]]));
            return keys.map((key) => chooseSlot(key, byName));
        },

        /** Resolves to a function that takes the write back, which needs no free space. */
        async write(key, data) {
            const previous = heads.get(key) ?? { slot: 'b', sequence: 0 };
            const head = { slot: otherSlot(previous.slot), sequence: previous.sequence + 1 };
            const name = slotName(key, head.slot);
            const takeBack = async () => {
                heads.set(key, previous);
                await removeSlot(name).catch(() => {});
            };
            try {
                await folder.write(
                    name,
                    JSON.stringify({ format: FORMAT_VERSION, sequence: head.sequence, data }),
                );
            } catch (error) {
                await takeBack();
                throw error;
            }
            onDisk.add(name);
            heads.set(key, head);
            return takeBack;
        },

        async remove(key) {
            const head = heads.get(key);
            if (!head) return;
            // The older slot goes first, or a crash in between would bring it back.
            await removeSlot(slotName(key, otherSlot(head.slot)));
            await removeSlot(slotName(key, head.slot));
            heads.delete(key);
        },

        async setAside({ key, slot, name, text }) {
            await folder.write(`${name}.damaged`, text);
            // A good copy may have been written over it since it was read.
            if (heads.get(key)?.slot !== slot) await removeSlot(name);
        },
    };
}
