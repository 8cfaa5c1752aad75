/** A folder in memory. `beforeChange(name, content)` can throw, to play a crash or a full disk. */
export function memoryFolder(contents = new Map()) {
    const folder = {
        contents,
        beforeChange() {},
        list: async () => [...contents.keys()],
        readTexts: async (names) => names.map((name) => contents.get(name)),
        readBytes: async (name) => contents.get(name),
        async write(name, content) {
            folder.beforeChange(name, content);
            contents.set(name, content);
        },
        async remove(name) {
            folder.beforeChange(name);
            contents.delete(name);
        },
        erase: async () => contents.clear(),
    };
    return folder;
}

export function memoryFiles() {
    const folders = {};
    return { folder: (name) => (folders[name] ??= memoryFolder()), clearCache: async () => {} };
}
