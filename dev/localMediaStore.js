/** A MediaStore on this device's own files. Folders are flat, so a key's slash is stored as a tilde. */
export function createLocalMediaStore(files) {
    const folder = files.folder('media');
    const nameOf = (key) => key.replaceAll('/', '~');
    return {
        put: (key, bytes) => folder.write(nameOf(key), bytes),
        get: (key) => folder.readBytes(nameOf(key)),
        remove: (key) => folder.remove(nameOf(key)),
        list: async () => (await folder.list()).map((name) => name.replaceAll('~', '/')),
    };
}
